/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { NETWORK_ERROR } from './apiResult';
import { createHttpClient } from './httpClient';

jest.useRealTimers();

let server;

afterEach(() => server.close().closeAllConnections());

/** Starts a loopback server that passes each request to `handleRequest`. */
async function createClientWithServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient(`http://127.0.0.1:${server.address().port}`);
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

test('sends and receives JSON', async () => {
  const client = await createClientWithServer(async (request, response) =>
    sendJson(response, 200, { method: request.method, body: await text(request) }),
  );

  const result = await client.sendRequest({ method: 'PATCH', path: '/me', body: { bio: '推し' } });

  expect(result).toEqual({ data: { method: 'PATCH', body: '{"bio":"推し"}' } });
});

test('omits null and undefined params', async () => {
  const client = await createClientWithServer(({ url }, response) => sendJson(response, 200, { url }));

  const { data } = await client.sendRequest({
    path: '/feed',
    params: { tab: 'discover', cursor: null, kind: undefined },
  });

  expect(data).toEqual({ url: '/feed?tab=discover' });
});

test("returns the server's error with its status", async () => {
  const body = { code: 'room_full', message: 'Room is full' };
  const client = await createClientWithServer((_request, response) => sendJson(response, 409, body));

  expect(await client.sendRequest({ path: '/rooms' })).toEqual({ error: { status: 409, ...body } });
});

test("reports a proxy's error page as service_unavailable", async () => {
  const client = await createClientWithServer((_request, response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );

  const { error } = await client.sendRequest({ path: '/feed' });

  expect(error).toMatchObject({ status: 502, code: 'service_unavailable' });
});

test('reports a timeout as a network error', async () => {
  const client = await createClientWithServer(() => {});

  expect(await client.sendRequest({ path: '/feed', timeoutMs: 50 })).toEqual({ error: NETWORK_ERROR });
});
