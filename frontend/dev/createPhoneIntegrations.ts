import { createDeviceIntegrations } from '@/integrations/createDeviceIntegrations';
import type { Integrations } from '@/integrations/Integrations';

import { createConsolePushService } from './standIns/consolePushService';
import { createStubBillingService } from './standIns/stubBillingService';

export function createPhoneIntegrations(apiUrl: string): Integrations {
  const deviceIntegrations = createDeviceIntegrations(apiUrl);
  return {
    ...deviceIntegrations,
    billingService: createStubBillingService(),
    pushService: createConsolePushService(deviceIntegrations.realtimeClient),
  };
}
