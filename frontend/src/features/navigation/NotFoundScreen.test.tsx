import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { NotFoundScreen } from './NotFoundScreen';

test('Go back returns to the previous screen', async () => {
  const { user, getPathname } = await renderScreen(NotFoundScreen);

  await user.press(screen.getByRole('button', { name: 'Go back' }));

  expect(getPathname()).toBe('/');
});
