import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

/**
 * A loopback proxy in front of the API. `down` drops each request, `lose_reply` lets the server
 * apply it and drops the reply, `hang` never answers, and `fail` answers 500.
 */
export type ProxyMode = 'up' | 'down' | 'lose_reply' | 'hang' | 'fail';

export async function startFaultyProxy(targetUrl: string) {
  const state = { mode: 'up' as ProxyMode, faultyPath: /./, requests: [] as string[] };
  const server = createServer((request, response) => {
    const { method, url = '/', headers } = request;
    state.requests.push(`${method} ${url}`);
    const mode = state.faultyPath.test(url) ? state.mode : 'up';
    if (mode === 'hang') return;
    if (mode === 'down') return void response.destroy();
    if (mode === 'fail') return void response.writeHead(500).end();
    const forwardedRequest = sendRequest(targetUrl + url, { method, headers }, (reply) => {
      if (mode === 'lose_reply') reply.resume().on('end', () => response.destroy());
      else reply.pipe(response.writeHead(reply.statusCode ?? 500, reply.headers));
    });
    request.pipe(forwardedRequest.on('error', () => response.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
