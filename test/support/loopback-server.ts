import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

/** An HTTP server on a free loopback port, closed when the current test ends. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  let connectionCount = 0;
  server.on('connection', () => (connectionCount += 1));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const { port } = server.address();
  return {
    port,
    host: `127.0.0.1:${port}`,
    url: `http://127.0.0.1:${port}`,
    getConnectionCount: () => connectionCount,
  };
}
