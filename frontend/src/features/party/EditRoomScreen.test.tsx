import { screen } from '@testing-library/react-native';

import { buildRoom } from '@test/factories/party';
import { renderRoomScreen } from '@test/renderRoomScreen';

import { EditRoomScreen } from './EditRoomScreen';

test('sends the edited name with the unchanged fields', async () => {
  const { httpClient, user } = await renderRoomScreen(EditRoomScreen);

  await user.paste(screen.getByLabelText('Room name'), 'Encore');
  await user.press(screen.getByRole('button', { name: 'Save room' }));

  expect(httpClient.getRequests('PATCH /rooms/room-1')[0].body).toMatchObject({ name: 'Encore', cover: 'space' });
});

test('the cap cannot go below the member count', async () => {
  await renderRoomScreen(EditRoomScreen, { room: buildRoom({ memberCap: 5, memberCount: 5 }) });

  expect(screen.getByRole('button', { name: 'Fewer members' })).toBeDisabled();
  expect(screen.queryByRole('radio', { name: '2' })).toBeNull();
});
