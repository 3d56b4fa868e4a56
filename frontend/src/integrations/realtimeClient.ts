import { io } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '@/services/generated/schema';
import type { Unsubscribe } from '@/utils/subscriptions';

import { NETWORK_ERROR, type ApiResult } from './apiResult';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

export interface RealtimeClient {
  /** Connects, and reconnects with backoff. `getAccessToken` is called for each handshake. */
  connect(getAccessToken: () => string | null): void;
  disconnect(): void;
  /** `handler` runs after the first connection and after each reconnection. */
  onConnect(handler: () => void): Unsubscribe;
  /** `handler` runs when the server refuses the handshake; no reconnection follows. */
  onHandshakeRefused(handler: () => void): Unsubscribe;
  onEvent<Name extends keyof ServerEvents>(
    eventName: Name,
    handler: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
  /** Resolves with the server's acknowledgement, or with a network error while disconnected. */
  emitEvent<Name extends keyof ClientEvents>(eventName: Name, payload: ClientEvents[Name]): Promise<ApiResult>;
}

export function createRealtimeClient(apiUrl: string): RealtimeClient {
  const socket = io(apiUrl, { transports: ['websocket'], autoConnect: false });
  // The server disconnects a socket when its handshake token expires, and Socket.IO does not reconnect after that.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });

  function addListener<Payload>(eventName: string, handler: (payload: Payload) => void): Unsubscribe {
    socket.on(eventName, handler);
    return () => socket.off(eventName, handler);
  }

  return {
    connect(getAccessToken) {
      socket.auth = (sendHandshake) => sendHandshake({ token: getAccessToken() });
      socket.connect();
    },
    disconnect: () => socket.disconnect(),
    onConnect: (handler) => addListener('connect', handler),
    onHandshakeRefused: (handler) =>
      addListener('connect_error', () => {
        if (!socket.active) handler();
      }),
    onEvent: addListener,
    async emitEvent(eventName, payload) {
      if (!socket.connected) return { error: NETWORK_ERROR };
      return socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => ({ error: NETWORK_ERROR }));
    },
  };
}
