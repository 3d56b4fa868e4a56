import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { NETWORK_ERROR } from './apiResult';
import { createRealtimeClient } from './realtimeClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function createClientWithSocket(socketState = {}) {
  const socket = Object.assign(new EventEmitter(), {
    connected: true,
    active: true,
    connect: jest.fn(),
    emitWithAck: jest.fn(),
    timeout: () => socket,
    ...socketState,
  });
  jest.mocked(io).mockReturnValue(socket);
  return { client: createRealtimeClient('https://api.test'), socket };
}

test('sends the latest access token in each handshake', () => {
  const { client, socket } = createClientWithSocket();
  const sendHandshake = jest.fn();
  let accessToken = 'original';
  client.connect(() => accessToken);

  accessToken = 'renewed';
  socket.auth(sendHandshake);

  expect(sendHandshake).toHaveBeenCalledWith({ token: 'renewed' });
});

test.each([
  ['io server disconnect', 1],
  ['io client disconnect', 0],
])('after "%s", connects %d times', (reason, expectedCount) => {
  const { socket } = createClientWithSocket();

  socket.emit('disconnect', reason);

  expect(socket.connect).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [false, 1],
  [true, 0],
])('with socket.active %s, reports connect_error as a refusal %d times', (active, expectedCount) => {
  const { client, socket } = createClientWithSocket({ active });
  const handler = jest.fn();
  client.onHandshakeRefused(handler);

  socket.emit('connect_error');

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

test('delivers events until the handler unsubscribes', () => {
  const { client, socket } = createClientWithSocket();
  const handler = jest.fn();
  const unsubscribe = client.onEvent('job_update', handler);

  socket.emit('job_update', { version: 1 });
  unsubscribe();
  socket.emit('job_update', { version: 2 });

  expect(handler.mock.calls).toEqual([[{ version: 1 }]]);
});

test('resolves an event with its acknowledgement', async () => {
  const { client, socket } = createClientWithSocket();
  socket.emitWithAck.mockResolvedValue({ data: null });

  expect(await client.emitEvent('typing', { roomId: 'room-1' })).toEqual({ data: null });
});

test('reports an acknowledgement timeout as a network error', async () => {
  const { client, socket } = createClientWithSocket();
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  expect(await client.emitEvent('typing', { roomId: 'room-1' })).toEqual({ error: NETWORK_ERROR });
});

test('fails an event while disconnected instead of buffering it', async () => {
  const { client, socket } = createClientWithSocket({ connected: false });

  expect(await client.emitEvent('typing', { roomId: 'room-1' })).toEqual({ error: NETWORK_ERROR });
  expect(socket.emitWithAck).not.toHaveBeenCalled();
});
