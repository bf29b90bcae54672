import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import {
  AddressNotAllowedError,
  createOutboundFetch,
  isPublicAddress,
  WriteRefusedError,
} from '@yonkoma/server/http/outbound-fetch';
import { createNetworkApi } from '@yonkoma/server/publishers/network-api';
import { createTransport } from '@yonkoma/server/publishers/transport';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { startLoopbackServer } from '../support/loopback-server';

const startGreeter = () => startLoopbackServer((_request, response) => response.end('hello'));
const startRedirector = (location) =>
  startLoopbackServer((_request, response) => response.writeHead(307, { location }).end());

describe('isPublicAddress', () => {
  test.each(['93.184.216.34', '2606:2800:220:1::1', '::ffff:93.184.216.34'])(
    'accepts %s',
    (address) => {
      expect(isPublicAddress(address)).toBe(true);
    },
  );

  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.1.1',
    '198.18.0.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fc00::1',
    'fe80::1',
    'fec0::1',
    'ff02::1',
  ])('refuses %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('outbound fetch', () => {
  test('reaches an allowed host over plain HTTP', async () => {
    const server = await startGreeter();
    const response = await createOutboundFetch([server.host])(server.url);
    expect(await response.text()).toBe('hello');
  });

  test.each([
    'http://127.0.0.1',
    'https://127.0.0.1',
    'https://localhost',
    'https://2130706433',
    'https://[::ffff:127.0.0.1]',
  ])('refuses %s without connecting', async (origin) => {
    const server = await startGreeter();
    await expect(createOutboundFetch([])(`${origin}:${server.port}`)).rejects.toThrow(
      AddressNotAllowedError,
    );
    expect(server.getConnectionCount()).toBe(0);
  });

  test('refuses a redirect from an allowed host to another port', async () => {
    const target = await startGreeter();
    const redirector = await startRedirector(target.url);
    await expect(createOutboundFetch([redirector.host])(redirector.url)).rejects.toThrow(
      AddressNotAllowedError,
    );
    expect(target.getConnectionCount()).toBe(0);
  });

  test('writes nothing when canWrite turns false while the socket connects', async () => {
    const handleRequest = vi.fn((_request, response) => response.end());
    const server = await startLoopbackServer(handleRequest);
    const onConnected = vi.fn();
    subscribe('undici:client:connected', onConnected);
    onTestFinished(() => unsubscribe('undici:client:connected', onConnected));
    const canWrite = () => onConnected.mock.calls.length === 0;
    await expect(
      createOutboundFetch([server.host])(server.url, { method: 'POST', body: 'post', canWrite }),
    ).rejects.toThrow(WriteRefusedError);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('refuses a scheme other than HTTP', async () => {
    await expect(createOutboundFetch([])('data:text/plain,hello')).rejects.toThrow(
      AddressNotAllowedError,
    );
  });
});

describe('network transport', () => {
  const send = (server, request = {}) =>
    createTransport(createOutboundFetch([server.host]))({ url: server.url, ...request });

  test('times out when the server never answers', async () => {
    const server = await startLoopbackServer(() => undefined);
    await expect(send(server, { timeoutMs: 50 })).rejects.toMatchObject({
      code: 'network_timeout',
      isOutcomeUnknown: true,
    });
  });

  test('times out when the body never ends', async () => {
    const server = await startLoopbackServer((_request, response) => response.write('{'));
    await expect(send(server, { timeoutMs: 200 })).rejects.toMatchObject({
      code: 'network_timeout',
    });
  });

  test('knows that a refused address received nothing', async () => {
    const { url } = await startGreeter();
    await expect(createTransport(createOutboundFetch([]))({ url })).rejects.toMatchObject({
      isOutcomeUnknown: false,
    });
  });

  test('does not carry a credential through a redirect', async () => {
    const target = await startGreeter();
    const redirector = await startRedirector(target.url);
    const transport = createTransport(createOutboundFetch([redirector.host, target.host]));
    expect(await transport({ url: redirector.url, form: { password: 'secret' } })).toMatchObject({
      status: 307,
    });
    expect(target.getConnectionCount()).toBe(0);
  });
});

test('a send whose permits all expire fails as not sent', async () => {
  const { host, url } = await startGreeter();
  const api = createNetworkApi(createTransport(createOutboundFetch([host])), () => null);
  const sendFor = { beginSend: () => Promise.resolve({ isValid: () => false }) };
  await expect(api({ url, json: {}, sendFor }, z.unknown())).rejects.toMatchObject({
    code: 'network_timeout',
    isOutcomeUnknown: false,
  });
});
