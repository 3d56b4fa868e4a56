import { screen } from '@testing-library/react-native';

import { advanceTime, renderScreen } from '@test/renderScreen';

import { NewFanficScreen } from './NewFanficScreen';

test('creates no story if the user leaves without an edit', async () => {
  const { httpClient, user } = await renderScreen(NewFanficScreen);

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(30_000);

  expect(httpClient.getRequests('PUT /fanfic/:id')).toEqual([]);
});

test('creates the story after its first edit', async () => {
  const { httpClient, user } = await renderScreen(NewFanficScreen);

  await user.type(screen.getByLabelText('Title'), 'Encore');
  await advanceTime(2000);

  expect(httpClient.getRequests('PUT /fanfic/:id')).toMatchObject([{ body: { title: 'Encore', baseVersion: 0 } }]);
});

test('limits a pasted title to 120 code points', async () => {
  const { user } = await renderScreen(NewFanficScreen);

  await user.paste(screen.getByLabelText('Title'), '🎤'.repeat(121));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('🎤'.repeat(120));
});
