import type { NotificationResponse } from '@/services/generated/schema';

export function buildNotification(overrides: Partial<NotificationResponse> = {}): NotificationResponse {
  return {
    id: 'notification-1',
    kind: 'proactive_message',
    targetId: 'oc-1',
    actor: null,
    isActorFollowed: false,
    subject: 'Mira',
    previewText: 'Did the audition go okay?',
    media: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
