import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildIdol } from '@test/factories/idols';
import { buildPage } from '@test/factories/pages';
import { buildMe } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { IdolPostComposerScreen } from './IdolPostComposerScreen';

function renderComposer(currentUser = buildMe({ role: 'idol_operator' })) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /idols', buildPage([buildIdol({ id: 'idol-aria', name: 'Aria' })]));
  return renderScreen(IdolPostComposerScreen, { integrations, currentUser });
}

test('publishes a text post as the selected idol', async () => {
  const { httpClient, user } = await renderComposer();
  await user.press(await screen.findByRole('radio', { name: 'Aria' }));
  await user.paste(screen.getByLabelText('Message'), 'See you tonight!');

  await user.press(screen.getByRole('button', { name: 'Publish as Aria' }));

  expect(httpClient.getRequests('POST /idols/idol-aria/posts')).toMatchObject([
    { body: { caption: 'See you tonight!', mediaIds: [] } },
  ]);
});

test('requires an idol', async () => {
  const { user } = await renderComposer();

  await user.paste(screen.getByLabelText('Message'), 'See you tonight!');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('requires text or media', async () => {
  const { user } = await renderComposer();
  await user.press(await screen.findByRole('radio', { name: 'Aria' }));

  await user.paste(screen.getByLabelText('Message'), '   ');

  expect(screen.getByRole('button', { name: 'Publish as Aria' })).toBeDisabled();
});

test('shows no form to a user without the operator role', async () => {
  await renderComposer(buildMe({ role: 'user' }));

  expect(screen.getByText('Staff only')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
