import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { createIntegrationsWithPolicy, POLICY } from '@test/factories/policy';
import { renderScreen } from '@test/renderScreen';

import { RulesScreen } from './RulesScreen';

test('opens a mail to the contact address while signed out', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { user } = await renderScreen(RulesScreen, { integrations: createIntegrationsWithPolicy(), currentUser: null });

  await user.press(await screen.findByText(POLICY.contactEmail));

  expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${POLICY.contactEmail}`);
});

test('reports a link that no app can open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
  const { user } = await renderScreen(RulesScreen);

  await user.press(screen.getByText('988'));

  expect(await screen.findByText('No app on this phone can open that')).toBeOnTheScreen();
});

test('shows the helplines offline', async () => {
  const integrations = createFakeIntegrations();
  setOnline(integrations, false);

  await renderScreen(RulesScreen, { integrations });

  expect(screen.getByText('findahelpline.com')).toBeOnTheScreen();
});
