import type { PolicyResponse } from '@/services/generated/schema';

import { createFakeIntegrations } from '../createFakeIntegrations';

export const POLICY: PolicyResponse = { contactEmail: 'safety@example.com', deletionGraceDays: 28 };

export function createIntegrationsWithPolicy() {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /policy', POLICY);
  return integrations;
}
