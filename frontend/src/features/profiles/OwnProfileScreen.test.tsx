import { screen } from '@testing-library/react-native';

import { buildMe } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { OwnProfileScreen } from './OwnProfileScreen';

const STAFF_LINK_NAME = /Post as an idol|Report Queue/;

test.each([
  ['link', 'Generations', '/generations'],
  ['link', 'Cards', '/cards'],
  ['link', 'Stories', '/stories'],
  ['button', 'Edit profile', '/edit-profile'],
  ['button', 'Settings', '/settings'],
])('the %s %s opens %s before any request completes', async (role, name, expectedPath) => {
  const { user, getPathname } = await renderScreen(OwnProfileScreen);

  await user.press(screen.getByRole(role, { name }));

  expect(getPathname()).toBe(expectedPath);
});

test.each([
  ['idol_operator', '/compose/idol-post'],
  ['moderator', '/report-queue'],
] as const)('links the role %s to %s', async (role, expectedPath) => {
  const { user, getPathname } = await renderScreen(OwnProfileScreen, { currentUser: buildMe({ role }) });

  await user.press(screen.getByRole('button', { name: STAFF_LINK_NAME }));

  expect(getPathname()).toBe(expectedPath);
});

test('shows no staff link to the role user', async () => {
  await renderScreen(OwnProfileScreen);

  expect(screen.queryByRole('button', { name: STAFF_LINK_NAME })).toBeNull();
});
