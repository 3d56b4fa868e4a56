import { screen } from '@testing-library/react-native';

import { selectIsSignedIn } from '@/store/account/session';
import { renderScreen } from '@test/renderScreen';

import { ProfileSetupScreen } from './ProfileSetupScreen';

test('reports each missing field', async () => {
  const { user } = await renderScreen(ProfileSetupScreen);

  await user.press(screen.getByRole('button', { name: "Let's go" }));

  expect(await screen.findByText("This can't be empty")).toBeOnTheScreen();
  expect(screen.getByText('Use at least 3 characters')).toBeOnTheScreen();
});

test('Use another email signs out', async () => {
  const { user, store } = await renderScreen(ProfileSetupScreen);

  await user.press(screen.getByRole('button', { name: 'Use another email' }));

  expect(selectIsSignedIn(store.getState())).toBe(false);
});
