import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { addMember, createTeam, createUser } from '../support/fixtures';
import { createResources, createRoutePath } from '../support/route-resources';
import { EXPECTED_ACCESS } from './permissions-table';

const server = await startTemporaryServer();
afterAll(() => server.close());

// Fastify adds HEAD beside each GET, and the dev server's CORS plugin adds OPTIONS.
const routeNames = server.routes
  .flatMap(({ method, url }) => [method].flat().map((each) => `${each} ${url}`))
  .filter((name) => !/^(HEAD|OPTIONS) /.test(name));

let idsByResource;
let tokensByCaller;
let memberId;

beforeAll(async () => {
  const team = await createTeam(server);
  const removedMember = await addMember(server, team.workspaceId, 'editor');
  await team.owner.client.team.removeMember({
    params: { id: team.workspaceId, userId: removedMember.id },
  });
  idsByResource = await createResources(server, team);
  memberId = team.viewer.id;
  tokensByCaller = {
    owner: team.owner.token,
    editor: team.editor.token,
    approver: team.approver.token,
    viewer: team.viewer.token,
    removedMember: removedMember.token,
    otherWorkspaceOwner: (await createTeam(server)).owner.token,
    stranger: (await createUser(server)).token,
    unknownToken: randomUUID(),
    signedOut: null,
  };
});

/**
 * A write carries malformed JSON. Access is checked before the body is read, so an admitted
 * caller gets 400 and the shared workspace stays as it is for the next request.
 */
async function getOutcome(routeName, token) {
  const [method, pattern] = routeName.split(' ');
  const path = createRoutePath(pattern, idsByResource, { userId: memberId });
  const response = await fetch(`${server.url}${path}?workspaceId=${idsByResource.workspaces}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: method === 'GET' ? undefined : '{',
    redirect: 'manual',
  });
  await response.arrayBuffer();
  const admittedStatuses = method === 'GET' ? [200, 400] : [400];
  return admittedStatuses.includes(response.status) ? 'admitted' : response.status;
}

function getExpectedOutcome(access, caller) {
  if (caller === 'signedOut' || caller === 'unknownToken') return 401;
  if (access === 'account' || access.includes(caller)) return 'admitted';
  return ['owner', 'editor', 'approver', 'viewer'].includes(caller) ? 403 : 404;
}

async function mapCallers(getValue) {
  const entries = Object.entries(tokensByCaller).map(async ([caller, token]) => [
    caller,
    await getValue(caller, token),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

test('has an expectation for each route and for no other', () => {
  expect(routeNames.toSorted()).toEqual(Object.keys(EXPECTED_ACCESS).toSorted());
});

test.each(routeNames.filter((name) => EXPECTED_ACCESS[name] !== 'public'))(
  '%s admits only the expected callers',
  async (routeName) => {
    const access = EXPECTED_ACCESS[routeName] ?? [];
    expect(await mapCallers((_caller, token) => getOutcome(routeName, token))).toEqual(
      await mapCallers((caller) => getExpectedOutcome(access, caller)),
    );
  },
);

test.each(routeNames.filter((name) => EXPECTED_ACCESS[name] === 'public'))(
  '%s answers every caller alike',
  async (routeName) => {
    const outcomes = await mapCallers((_caller, token) => getOutcome(routeName, token));
    expect(['admitted', 404]).toContain(outcomes.signedOut);
    expect(outcomes).toEqual(await mapCallers(() => outcomes.signedOut));
  },
);
