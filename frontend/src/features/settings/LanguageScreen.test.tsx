import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { LanguageScreen } from './LanguageScreen';

test('follows the device until a language is chosen', async () => {
  await renderScreen(LanguageScreen);

  expect(screen.getByRole('radio', { name: 'Same as my phone' })).toBeChecked();
});

test('translates the screen when Japanese is chosen', async () => {
  const { user } = await renderScreen(LanguageScreen);

  await user.press(screen.getByRole('radio', { name: '日本語' }));

  expect(await screen.findByText('言語')).toBeOnTheScreen();
});
