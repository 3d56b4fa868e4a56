import { act, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '@test/createFakeIntegrations';
import { buildRoom } from '@test/factories/party';
import { renderScreen } from '@test/renderScreen';

import { CreateRoomScreen } from './CreateRoomScreen';

async function submitRoom(user, name = 'Encore') {
  await user.paste(screen.getByLabelText('Room name'), name);
  await user.press(screen.getByRole('button', { name: 'Create Room' }));
}

test('sends every field of the form', async () => {
  const { httpClient, user } = await renderScreen(CreateRoomScreen);
  await user.press(screen.getByRole('radio', { name: 'Forest' }));
  await user.paste(screen.getByLabelText('Topic'), 'Tea');
  await user.press(screen.getByRole('switch', { name: 'Public room' }));
  await user.press(screen.getByRole('switch', { name: 'OC personas' }));
  await user.press(screen.getByRole('button', { name: 'More members' }));

  await submitRoom(user, ' Encore ');

  expect(httpClient.getRequests('POST /rooms')[0].body).toEqual({
    clientRequestId: expect.any(String),
    name: 'Encore',
    topic: 'Tea',
    cover: 'forest',
    isPublic: true,
    memberCap: 13,
    allowsPersonas: false,
  });
});

test('repeats the request id when the user tries again', async () => {
  const { httpClient, user } = await renderScreen(CreateRoomScreen);
  httpClient.stubError('POST /rooms', 503, 'service_unavailable');
  await submitRoom(user);

  await submitRoom(user);

  const [firstRequest, secondRequest] = httpClient.getRequests('POST /rooms');
  expect(secondRequest.body.clientRequestId).toBe(firstRequest.body.clientRequestId);
});

test('saves the edits made after a lost response', async () => {
  const { httpClient, user } = await renderScreen(CreateRoomScreen);
  httpClient.stubError('POST /rooms', 504, 'service_unavailable');
  await submitRoom(user, 'Encore');
  httpClient.stubResponse('POST /rooms', buildRoom({ name: 'Encore' }));

  await submitRoom(user, 'Green room');

  expect(httpClient.getRequests('PATCH /rooms/room-1')).toMatchObject([{ body: { name: 'Green room' } }]);
});

test('opens the created room', async () => {
  const { httpClient, user, getPathname } = await renderScreen(CreateRoomScreen);
  httpClient.stubResponse('POST /rooms', buildRoom());

  await submitRoom(user);

  await waitFor(() => expect(getPathname()).toBe('/rooms/room-1'));
});

test('requires a name', async () => {
  const { user } = await renderScreen(CreateRoomScreen);

  await submitRoom(user, ' ');

  expect(await screen.findByText("This can't be empty")).toBeOnTheScreen();
});

test.each([
  ['2', 'Fewer members'],
  ['50', 'More members'],
])('at a cap of %s, disables "%s"', async (cap, buttonName) => {
  const { user } = await renderScreen(CreateRoomScreen);

  await user.press(screen.getByRole('radio', { name: cap }));

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('keeps the form when the safety filter blocks it', async () => {
  const { httpClient, user } = await renderScreen(CreateRoomScreen);
  httpClient.stubError('POST /rooms', 422, 'content_blocked');

  await submitRoom(user);

  expect(await screen.findByText(/community rules/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Encore')).toBeOnTheScreen();
});

test('disables submission while offline, and says why', async () => {
  const integrations = await renderScreen(CreateRoomScreen);

  await act(async () => setOnline(integrations, false));

  expect(screen.getByRole('button', { name: 'Create Room' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to continue.")).toBeOnTheScreen();
});
