import { render, screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';

import { TextField } from './TextField';

test.each([
  ['🎤🎤🎤', '3/3', 'muted'],
  ['🎤🎤🎤🎤', '4/3', 'danger'],
])('counts %s as %s in the %s color', (value, expectedCounter, expectedColor) => {
  render(<TextField label="Name" value={value} characterLimit={3} />);

  expect(screen.getByText(expectedCounter)).toHaveStyle({ color: THEME_COLORS.dark[expectedColor] });
});
