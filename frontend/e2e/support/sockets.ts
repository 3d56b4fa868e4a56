import type { Page } from '@playwright/test';

// The Engine.IO message type followed by the Socket.IO CONNECT type.
const CONNECT_PACKET_PREFIX = '40';

/** Resolves when the server accepts the app's socket. Call it before the app opens. */
export function waitForSocketConnection(page: Page): Promise<void> {
  return new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (payload.toString().startsWith(CONNECT_PACKET_PREFIX)) resolve();
      }),
    );
  });
}
