import { randomUUID } from 'node:crypto';

import { createNetworkClients } from '@yonkoma/server/publishers/network-clients';
import { afterAll, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createWorkspace, NEW_ID, prepareWorkspace } from './bad-input-fixture';
import {
  createValidPath,
  generateRequests,
  getInputs,
  getRouteName,
  listJsonSchemas,
} from './bad-input-requests';
import { createExample } from './bad-input-values';

// Generated text can pass as a server address, so no request may leave the process.
const outboundFetch = () => Promise.reject(new TypeError('fetch failed'));

const server = await startTemporaryServer({
  config: { rateLimitMaximum: 1_000_000 },
  overrideDependencies: () => ({ outboundFetch, ...createNetworkClients(outboundFetch, {}) }),
});
afterAll(() => server.close());

const routes = server.routes.filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS');
const sharedWorkspace = await createWorkspace(server);

const withName = (route) => [getRouteName(route), route];

async function fetchStatus({ method }, { caller }, { path, headers, body }) {
  const response = await fetch(server.url + path, {
    method,
    headers: { authorization: `Bearer ${caller.token}`, ...headers },
    body: typeof body === 'string' ? body.replaceAll(NEW_ID, randomUUID()) : body,
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return response.status;
}

// Otherwise a request is refused for another field, and its bad value reaches no handler.
test('the input that the requests vary is valid for each route', () => {
  const invalidExamples = routes.flatMap((route) => {
    const { query, body, form } = getInputs(route);
    return [query, body, form].flatMap((inputSchema) =>
      listJsonSchemas(inputSchema)
        .map((schema) => createExample(schema, sharedWorkspace.examples))
        .filter((example) => !inputSchema.safeParse(example).success)
        .map((example) => `${getRouteName(route)} ${JSON.stringify(example)}`),
    );
  });
  expect(invalidExamples).toEqual([]);
});

test.each(
  routes.filter(({ method, url }) => method === 'GET' && url.includes(':token')).map(withName),
)('the link that the requests to %s vary is valid', async (_name, route) => {
  const workspace = await prepareWorkspace(server, route, sharedWorkspace);
  const path = createValidPath(route, workspace);
  expect(await fetchStatus(route, workspace, { path })).toBe(200);
});

test.concurrent.each(routes.map(withName))(
  '%s answers no malformed request with a 5xx',
  async (_name, route) => {
    const workspace = await prepareWorkspace(server, route, sharedWorkspace);
    const serverErrors = [];
    for (const request of generateRequests(route, workspace)) {
      const status = await fetchStatus(route, workspace, request);
      if (status >= 500)
        serverErrors.push({ ...request, status, body: request.body?.toString().slice(0, 300) });
    }
    expect(serverErrors).toEqual([]);
  },
);
