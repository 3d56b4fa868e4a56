import { createContext } from 'react';

import type { Integrations } from '@/integrations/Integrations';

import { useRequiredContext } from './useRequiredContext';

export const IntegrationsContext = createContext<Integrations | null>(null);

export function useIntegrations(): Integrations {
  return useRequiredContext(IntegrationsContext, 'IntegrationsContext');
}
