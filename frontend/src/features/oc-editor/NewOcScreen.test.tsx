import { act, screen, waitFor } from '@testing-library/react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { buildOc } from '@test/factories/ocs';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { NewOcScreen } from './NewOcScreen';

async function renderNamedOc() {
  const result = await renderScreen(NewOcScreen);
  await result.user.paste(screen.getByLabelText('Name'), 'Mira');
  return result;
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save character' });
}

test('opens OC Detail after saving', async () => {
  const { httpClient, user, getPathname } = await renderNamedOc();
  httpClient.stubResponse('POST /oc', buildOc());

  await user.press(getSaveButton());

  await waitFor(() => expect(getPathname()).toBe('/oc/oc-1'));
});

test('stays on the previous screen if the user left during the save', async () => {
  const { httpClient, user, getPathname } = await renderNamedOc();
  let resolveResponse;
  httpClient.stubHandler('POST /oc', () => new Promise((resolve) => (resolveResponse = resolve)));
  await user.press(getSaveButton());
  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await advanceTime(TRANSITION_DURATION_MS);

  await act(async () => resolveResponse({ data: buildOc() }));

  expect(getPathname()).toBe('/');
});

test('requires a name', async () => {
  const { user } = await renderScreen(NewOcScreen);

  await user.press(getSaveButton());

  expect(await screen.findByText("This can't be empty")).toBeOnTheScreen();
});

test('saves a trait that is still in the input', async () => {
  const { httpClient, user } = await renderNamedOc();
  await user.press(screen.getByRole('button', { name: 'Add curious' }));
  await user.press(screen.getByRole('button', { name: 'Your own' }));
  await user.paste(screen.getByLabelText('Your own trait'), 'night owl');

  await user.press(getSaveButton());

  expect(httpClient.getRequests('POST /oc')[0].body.traits).toEqual(['curious', 'night owl']);
});

test('keeps the input after a failed save', async () => {
  const { httpClient, user } = await renderNamedOc();
  httpClient.stubError('POST /oc', 503, 'service_unavailable');

  await user.press(getSaveButton());

  expect(await screen.findByText(/Penlight is having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mira')).toBeOnTheScreen();
});

test('repeats the clientRequestId when saving again', async () => {
  const { httpClient, user } = await renderNamedOc();
  httpClient.stubError('POST /oc', 503, 'service_unavailable');

  await user.press(getSaveButton());
  await user.press(getSaveButton());

  const requestIds = httpClient.getRequests('POST /oc').map(({ body }) => body.clientRequestId);
  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
});

test('saves the edits made after a lost response', async () => {
  const { httpClient, user } = await renderNamedOc();
  httpClient.stubError('POST /oc', 504, 'service_unavailable');
  await user.press(getSaveButton());
  httpClient.stubResponse('POST /oc', buildOc({ backstory: '' }));
  await user.paste(screen.getByLabelText('Backstory'), 'She hears the stars.');

  await user.press(getSaveButton());

  expect(httpClient.getRequests('PATCH /oc/oc-1')).toMatchObject([{ body: { backstory: 'She hears the stars.' } }]);
});

test('disables saving during an upload', async () => {
  const { user } = await renderNamedOc();

  await user.press(screen.getByRole('button', { name: 'Add pictures' }));

  expect(getSaveButton()).toBeDisabled();
});

test('asks before discarding a picked picture', async () => {
  const { user } = await renderScreen(NewOcScreen);
  await user.press(screen.getByRole('button', { name: 'Add pictures' }));

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
