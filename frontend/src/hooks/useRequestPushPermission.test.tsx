import { renderHook } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';

import { IntegrationsContext } from './useIntegrations';
import { useRequestPushPermission } from './useRequestPushPermission';

test('prompts only on the first call', async () => {
  const integrations = createFakeIntegrations();
  const wrapper = ({ children }) => <IntegrationsContext value={integrations}>{children}</IntegrationsContext>;
  const { result } = renderHook(useRequestPushPermission, { wrapper });

  await result.current();
  await result.current();

  expect(integrations.pushService.promptCount).toBe(1);
});
