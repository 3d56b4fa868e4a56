import type { OcExchangeResponse, OcMessageRequest, OcMessageResponse } from '@/services/generated/schema';

/** The id, the body and the time are derived from `index`. */
export function buildOcMessage(index = 1, overrides: Partial<OcMessageResponse> = {}): OcMessageResponse {
  const createdAt = new Date(Date.UTC(2026, 0, 1, 12, 0, index)).toISOString();
  return {
    id: `message-${index}`,
    ocId: 'oc-1',
    sender: 'oc',
    body: `Message ${index}`,
    proactive: false,
    clientRequestId: null,
    readAt: createdAt,
    createdAt,
    versions: [],
    selectedVersionIndex: 0,
    ...overrides,
  };
}

export function buildOcExchange({ clientRequestId, body }: OcMessageRequest, replyBody = 'Hi!'): OcExchangeResponse {
  const sharedFields = { clientRequestId, createdAt: new Date().toISOString() };
  return {
    userMessage: buildOcMessage(1, { ...sharedFields, id: `user-${clientRequestId}`, sender: 'user', body }),
    reply: buildOcMessage(2, { ...sharedFields, id: `reply-${clientRequestId}`, body: replyBody, readAt: null }),
  };
}
