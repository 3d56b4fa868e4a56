import { screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';
import { renderScreen } from '@test/renderScreen';

import { AppearanceScreen } from './AppearanceScreen';

test.each([
  ['Light', THEME_COLORS.light.foreground],
  ['Dark', THEME_COLORS.dark.foreground],
])('applies the %s theme', async (name, expectedColor) => {
  const { user } = await renderScreen(AppearanceScreen);

  await user.press(screen.getByRole('radio', { name }));

  expect(screen.getByText('Appearance')).toHaveStyle({ color: expectedColor });
});
