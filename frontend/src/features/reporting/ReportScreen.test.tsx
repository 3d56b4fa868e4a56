import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { ReportScreen } from './ReportScreen';

const TARGET = { targetType: 'post', targetId: 'post-1' };

async function renderReportForm(categoryLabel, params = TARGET) {
  const context = await renderScreen(ReportScreen, { params });
  context.httpClient.stubResponse('POST /reports', {});
  await context.user.press(screen.getByText(categoryLabel));
  return context;
}

const pressSend = (user) => user.press(screen.getByRole('button', { name: 'Send report' }));

test('sends the category and the trimmed reason', async () => {
  const { user, httpClient } = await renderReportForm('Spam or a scam');

  await user.paste(screen.getByLabelText(/Anything to add/), ' Fake tickets ');
  await pressSend(user);

  await screen.findByText('Thanks for telling us');
  expect(httpClient.getRequests('POST /reports')[0].body).toEqual({
    ...TARGET,
    category: 'spam',
    reason: 'Fake tickets',
  });
});

test('requires a reason for Something else', async () => {
  const { user } = await renderReportForm('Something else');

  await pressSend(user);

  expect(await screen.findByText('Tell us a little about what happened')).toBeOnTheScreen();
});

test('keeps the reason when the request fails', async () => {
  const { user, httpClient } = await renderReportForm('Something else');
  httpClient.stubError('POST /reports', 503, 'service_unavailable');

  await user.paste(screen.getByLabelText('What happened?'), 'Fake tickets');
  await pressSend(user);

  await screen.findByText(/having trouble/);
  expect(screen.getByDisplayValue('Fake tickets')).toBeOnTheScreen();
});

test('keeps the reason when the category changes', async () => {
  const { user } = await renderReportForm('Something else');
  await user.paste(screen.getByLabelText('What happened?'), 'Fake tickets');

  await user.press(screen.getByText('Change'));
  await user.press(screen.getByText('Spam or a scam'));

  expect(screen.getByDisplayValue('Fake tickets')).toBeOnTheScreen();
});

test('asks before discarding a typed reason', async () => {
  const { user } = await renderReportForm('Something else');
  await user.paste(screen.getByLabelText('What happened?'), 'Fake tickets');

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('offers to block the author after the report', async () => {
  const author = { userId: 'user-rue', handle: 'rue' };
  const { user, getPathname, getSearchParams } = await renderReportForm('Spam or a scam', { ...TARGET, ...author });
  await pressSend(user);

  await user.press(await screen.findByRole('button', { name: 'Block @rue' }));

  expect([getPathname(), getSearchParams()]).toMatchObject(['/block', author]);
});

test('shows helplines after a report of self-harm', async () => {
  const { user } = await renderReportForm('Suicide or self-harm');

  await pressSend(user);

  expect(await screen.findByText(/findahelpline.com/)).toBeOnTheScreen();
});
