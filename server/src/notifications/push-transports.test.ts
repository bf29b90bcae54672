import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { text } from 'node:stream/consumers';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createApnsTransport } from './apns-transport';
import { createFcmTransport } from './fcm-transport';

const message = {
  title: 'Post failed: Brew school',
  body: 'Reconnect required',
  link: 'yonkoma://activity/1',
  collapseId: 'collapse-id',
};

function createKeyPair(type, options) {
  const { privateKey, publicKey } = generateKeyPairSync(type, options);
  return { publicKey, privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}

/** A loopback server that records each request and answers with `getReply(request)`. */
async function startService(protocol, getReply) {
  const requests = [];
  const sockets = [];
  const server = protocol.createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    const [status, body] = getReply(request);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(body && JSON.stringify(body));
  });
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    dropConnections();
    server.close();
  });
  return { origin: `http://127.0.0.1:${server.address().port}`, requests, dropConnections };
}

describe('APNs', () => {
  const { privateKey, publicKey } = createKeyPair('ec', { namedCurve: 'P-256' });
  const settings = {
    teamId: 'TEAM',
    keyId: 'KEY',
    signingKey: privateKey,
    bundleId: 'app.yonkoma',
  };

  async function startApns(...reply) {
    const service = await startService(http2, () => reply);
    const transport = createApnsTransport({ ...settings, origin: service.origin });
    return { ...service, deliver: () => transport.deliver('abc123', message) };
  }

  test('posts the alert to the device, with the link in the top-level body', async () => {
    const { deliver, requests } = await startApns(200);
    expect(await deliver()).toBe('delivered');
    expect(requests).toMatchObject([
      {
        path: '/3/device/abc123',
        headers: { 'apns-topic': 'app.yonkoma', 'apns-push-type': 'alert' },
      },
    ]);
    expect(JSON.parse(requests[0].body)).toMatchObject({
      aps: { alert: { title: message.title, body: message.body } },
      body: { link: message.link },
    });
  });

  test('authorizes with an ES256 token of the team and key', async () => {
    const { deliver, requests } = await startApns(200);
    await deliver();
    const [header, claims, signature] = requests[0].headers.authorization.split(' ')[1].split('.');
    const decode = (part) => Buffer.from(part, 'base64url');
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(JSON.parse(decode(header))).toEqual({ alg: 'ES256', kid: 'KEY' });
    expect(JSON.parse(decode(claims))).toEqual({ iss: 'TEAM', iat: expect.any(Number) });
    expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, decode(signature))).toBe(true);
  });

  test('reuses its provider token', async () => {
    const { deliver, requests } = await startApns(200);
    await deliver();
    await deliver();
    expect(requests[1].headers.authorization).toBe(requests[0].headers.authorization);
  });

  test('reports an unregistered token as dead', async () => {
    const { deliver } = await startApns(410, { reason: 'Unregistered' });
    expect(await deliver()).toBe('dead_token');
  });

  test('throws on an outage', async () => {
    const { deliver } = await startApns(503, { reason: 'ServiceUnavailable' });
    await expect(deliver()).rejects.toThrow('ServiceUnavailable');
  });

  test('connects again after the connection drops', async () => {
    const { deliver, dropConnections } = await startApns(200);
    await deliver();
    dropConnections();
    expect(await deliver().catch(deliver)).toBe('delivered');
  });
});

describe('FCM', () => {
  const { privateKey } = createKeyPair('rsa', { modulusLength: 2048 });
  const settings = { projectId: 'yonkoma', clientEmail: 'sender@example.com', privateKey };

  async function startFcm(...reply) {
    const service = await startService(http, ({ url }) =>
      url === '/token' ? [200, { access_token: 'access-token', expires_in: 3600 }] : reply,
    );
    const fetchFromLoopback = (url, init) => fetch(service.origin + new URL(url).pathname, init);
    const transport = createFcmTransport(settings, fetchFromLoopback);
    return { ...service, deliver: () => transport.deliver('abc:123', message) };
  }

  test('posts a data message with the token of the service account', async () => {
    const { deliver, requests } = await startFcm(200, { name: 'projects/yonkoma/messages/1' });
    expect(await deliver()).toBe('delivered');
    expect(requests[1]).toMatchObject({
      path: '/v1/projects/yonkoma/messages:send',
      headers: { authorization: 'Bearer access-token' },
    });
    expect(JSON.parse(requests[1].body).message).toMatchObject({
      token: 'abc:123',
      data: { title: message.title, message: message.body, body: `{"link":"${message.link}"}` },
    });
  });

  test('reports an unregistered token as dead', async () => {
    const { deliver } = await startFcm(404, {
      error: { details: [{ errorCode: 'UNREGISTERED' }] },
    });
    expect(await deliver()).toBe('dead_token');
  });

  test('throws on an outage', async () => {
    const { deliver } = await startFcm(503, { error: { message: 'Unavailable' } });
    await expect(deliver()).rejects.toThrow('status=503');
  });
});
