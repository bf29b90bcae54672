import { toJsonSchema } from '@yonkoma/server/http/openapi';
import { createNetworkClients } from '@yonkoma/server/publishers/network-clients';
import { afterAll, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createTeam } from '../support/fixtures';
import { createResources } from '../support/route-resources';
import { generateBodies, generateQueries, getAlternatives } from './request-generator';

// Generated text can pass as a server address, so no request may leave the process.
const outboundFetch = () => Promise.reject(new TypeError('fetch failed'));

const server = await startTemporaryServer({
  config: { rateLimitMaximum: 1_000_000 },
  overrideDependencies: () => ({ outboundFetch, ...createNetworkClients(outboundFetch, {}) }),
});
afterAll(() => server.close());

const BAD_PATH_SEGMENTS = ['%00', '%ED%A0%80', '%', '%2F..', 'a'.repeat(600)];
const BAD_RAW_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"email":["a"],"event":7}'],
  ['application/x-www-form-urlencoded', 'email=%00&email=%'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\ntruncated'],
  ['text/plain', '\0'],
];

const routes = server.routes.filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS');

async function createWorkspace() {
  const team = await createTeam(server);
  const ids = await createResources(server, team);
  const examples = {
    email: 'someone@example.com',
    password: 'correct horse battery',
    newPassword: 'correct horse battery',
    timeZone: 'Asia/Tokyo',
    time: '09:30',
    from: '2027-01-01T00:00:00Z',
    to: '2027-02-01T00:00:00Z',
    updatedAt: server.clock.now(),
    scheduledAt: '2099-01-01T00:00:00Z',
    sourceUrl: 'https://media.example/latte.jpg',
    serverUrl: 'https://social.example',
    csv: 'Text,Posting Time\nHello,2099-03-15 09:30',
    userId: team.viewer.id,
    connectionId: ids.connections,
    connectionIds: [ids.connections],
    versionIds: [ids.versions],
  };
  return { team, ids, examples };
}

function* generateRequests({ method, url, config }, { team, ids, examples }) {
  const { endpoint } = config;
  const ownPath = url.replace(':id', ids[url.split('/')[1]]).replace(':userId', team.viewer.id);
  const path = ownPath.replace(/:\w+/g, 'unknown');
  for (const segment of BAD_PATH_SEGMENTS) {
    for (const pattern of new Set([url, ownPath])) {
      if (pattern.includes(':')) yield { path: pattern.replace(/:\w+/g, segment) };
    }
  }
  if (endpoint?.query) {
    for (const query of generateQueries(toJsonSchema(endpoint.query, 'input'), examples))
      yield { path: `${path}?${query}` };
  }
  for (const schema of endpoint?.body
    ? getAlternatives(toJsonSchema(endpoint.body, 'input'))
    : []) {
    for (const body of generateBodies(schema, examples))
      yield { path, contentType: 'application/json', body };
  }
  for (const [contentType, body] of method === 'GET' ? [[]] : BAD_RAW_BODIES) {
    yield { path: `${path}?workspaceId=${team.workspaceId}&state=%00`, contentType, body };
  }
}

const sharedWorkspace = await createWorkspace();

test.each(routes.map((route) => [`${route.method} ${route.url}`, route]))(
  '%s answers no malformed request with a 5xx',
  async (_name, route) => {
    // A request that turns out to be valid can delete what the next route needs.
    const workspace = route.method === 'GET' ? sharedWorkspace : await createWorkspace();
    const serverErrors = [];
    for (const { path, contentType, body } of generateRequests(route, workspace)) {
      const headers = {
        authorization: `Bearer ${workspace.team.owner.token}`,
        ...(contentType && { 'content-type': contentType }),
      };
      const response = await fetch(server.url + path, {
        method: route.method,
        headers,
        body,
        redirect: 'manual',
      });
      await response.arrayBuffer();
      if (response.status >= 500)
        serverErrors.push(`${response.status} ${path.slice(0, 200)} ${body?.slice(0, 200)}`);
    }
    expect(serverErrors).toEqual([]);
  },
);
