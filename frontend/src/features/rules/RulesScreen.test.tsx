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

test("dials the helpline of the device's time zone", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { user } = await renderScreen(RulesScreen);

  await user.press(screen.getByText('Yorisoi Hotline (Japan)'));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0120-279-338');
});

test('reports a link that no app can open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
  const { user } = await renderScreen(RulesScreen);

  await user.press(screen.getByText('findahelpline.com'));

  expect(await screen.findByText('No app on this phone can open that')).toBeOnTheScreen();
});

test('shows the helplines offline', async () => {
  const integrations = createFakeIntegrations();
  setOnline(integrations, false);

  await renderScreen(RulesScreen, { integrations });

  expect(screen.getByText('findahelpline.com')).toBeOnTheScreen();
});
