import { createDeviceIntegrations } from '@/integrations/createDeviceIntegrations';
import type { Integrations } from '@/integrations/Integrations';

export function createPhoneIntegrations(apiUrl: string): Integrations {
  const deviceIntegrations = createDeviceIntegrations(apiUrl);
  return {
    ...deviceIntegrations,
  };
}
