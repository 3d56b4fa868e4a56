import { createFakeIntegrations } from './createFakeIntegrations';
import { buildRoom } from './factories/party';
import { renderScreen } from './renderScreen';

/** Renders a screen under /rooms/[roomId] for `room`. */
export function renderRoomScreen(
  ScreenComponent,
  { room = buildRoom(), integrations = createFakeIntegrations() } = {},
) {
  integrations.httpClient.stubResponse(`GET /rooms/${room.id}`, room);
  return renderScreen(ScreenComponent, { integrations, params: { roomId: room.id } });
}
