import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderScreen } from '@test/renderScreen';

import { BackButton } from './BackButton';

test('has no effect once its screen has lost focus', async () => {
  const { getPathname } = await renderScreen(BackButton);
  const backButton = screen.getByRole('button', { name: 'Back' });
  await act(async () => router.push('/settings'));

  fireEvent.press(backButton);

  expect(getPathname()).toBe('/settings');
});
