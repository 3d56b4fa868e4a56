import { act, fireEvent, screen } from '@testing-library/react-native';

import { personaSelected } from '@/store/party/partyPersonas';
import { setOnline } from '@test/createFakeIntegrations';
import { buildOc, buildOcSummary } from '@test/factories/ocs';
import { buildRoom } from '@test/factories/party';
import { renderPartyRoom, sendMessage } from '@test/renderPartyRoom';

const HIDDEN_OC = buildOc({ isHidden: true });
const NOT_FOUND_ERROR = { status: 404, code: 'not_found' };

function selectMira(store, roomId = 'room-1') {
  return act(async () => store.dispatch(personaSelected({ roomId, oc: buildOcSummary() })));
}

/** A moderator hides the selected OC, and then the user sends "Hello" as that OC. */
async function renderRoomWithRefusedPersona() {
  const result = await renderPartyRoom();
  const { httpClient, realtimeClient, store, user } = result;
  httpClient.stubResponse('GET /oc/oc-1', buildOc());
  await selectMira(store);
  httpClient.stubResponse('GET /oc/oc-1', HIDDEN_OC);
  realtimeClient.stubAcknowledgement('message', () => ({ error: { status: 403, code: 'hidden_by_moderator' } }));
  await sendMessage(user, 'Hello');
  return result;
}

test('sends as the chosen OC', async () => {
  const { realtimeClient, user } = await renderPartyRoom();
  await user.press(screen.getByRole('button', { name: 'Speaking as Sam. Change' }));
  await user.press(await screen.findByRole('radio', { name: 'Mira' }));

  await sendMessage(user, 'Hello');

  expect(realtimeClient.getClientPayloads('message')).toMatchObject([{ asOcId: 'oc-1' }]);
});

test('ignores a persona that was chosen in another room', async () => {
  const { realtimeClient, store, user } = await renderPartyRoom();
  await selectMira(store, 'room-2');

  await sendMessage(user, 'Hello');

  expect(realtimeClient.getClientPayloads('message')).toMatchObject([{ asOcId: undefined }]);
});

test.each([
  { allowsPersonas: false, ocResult: { data: buildOc() }, expectedText: 'The host turned off OC personas.' },
  { allowsPersonas: true, ocResult: { data: HIDDEN_OC }, expectedText: 'A moderator hid this character.' },
  { allowsPersonas: true, ocResult: { error: NOT_FOUND_ERROR }, expectedText: 'This character was deleted.' },
])('replaces the input with "$expectedText"', async ({ allowsPersonas, ocResult, expectedText }) => {
  const { httpClient, store } = await renderPartyRoom({ room: buildRoom({ allowsPersonas }) });
  httpClient.stubHandler('GET /oc/oc-1', () => ocResult);

  await selectMira(store);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('explains a refusal for an OC that was hidden while the room was open', async () => {
  await renderRoomWithRefusedPersona();

  expect(await screen.findByText("You can't speak as Mira")).toBeOnTheScreen();
});

test('restores the draft after the user switches from an unavailable persona', async () => {
  const { user } = await renderRoomWithRefusedPersona();

  await user.press(await screen.findByRole('button', { name: 'Speak as yourself' }));

  expect(screen.getByPlaceholderText('Message the room')).toHaveDisplayValue('Hello');
  expect(screen.queryByText(/A moderator hid/)).toBeNull();
});

test('restores the persona of a queued message that is edited', async () => {
  const { store, user, ...integrations } = await renderPartyRoom();
  await selectMira(store);
  await act(async () => setOnline(integrations, false));
  await sendMessage(user, 'Queued');
  await act(async () => store.dispatch(personaSelected({ roomId: 'room-1', oc: null })));

  fireEvent(screen.getByText('Queued'), 'longPress');
  await user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(await screen.findByPlaceholderText('Speak as Mira')).toHaveDisplayValue('Queued');
});

test("restores the user's own name for a queued message that is edited", async () => {
  const { store, user, ...integrations } = await renderPartyRoom();
  await act(async () => setOnline(integrations, false));
  await sendMessage(user, 'Queued');
  await selectMira(store);

  fireEvent(screen.getByText('Queued'), 'longPress');
  await user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(await screen.findByPlaceholderText('Message the room')).toHaveDisplayValue('Queued');
});
