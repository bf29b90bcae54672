import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import {
  createConnection,
  createDraftVersion,
  createScheduledVersion,
  createTeam,
} from '../../test/support/fixtures';

let server;
let team;

beforeAll(async () => {
  server = await startTemporaryServer();
  team = await createTeam(server);
});
afterAll(() => server.close());

async function sendRequest(method, path, body, contentType = 'application/json') {
  const headers = { authorization: `Bearer ${team.editor.token}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

const postCampaign = (body, contentType) =>
  sendRequest('POST', `/workspaces/${team.workspaceId}/campaigns`, body, contentType);

describe('bad input', () => {
  test.each([
    ['truncated JSON', '{"name":'],
    ['an array', '[]'],
    ['a wrong type', '{"name":7}'],
    ['a NUL byte', '{"name":"a\\u0000"}'],
    ['a lone surrogate', '{"name":"a\\ud800"}'],
    ['a prototype key', '{"name":"a","__proto__":{}}'],
  ])('a body with %s is 400', async (_name, body) => {
    expect(await postCampaign(body)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });

  test('a body past 1 MB is 413 with the limit', async () => {
    expect(await postCampaign(JSON.stringify({ name: 'a'.repeat(1_048_576) }))).toMatchObject({
      status: 413,
      body: { details: { limit: 1_048_576 } },
    });
  });

  test.each([
    ['/auth/login', /^HTTP\/1.1 413 .*payload_too_large/s],
    ['/review/token', /^HTTP\/1.1 413 .*<\/html>$/s],
  ])(
    'a client that sends all of an oversized body to %s before it reads still gets the 413',
    async (path, expectedReply) => {
      const body = Buffer.alloc(20_000_000, ' ');
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
      socket.write(
        `POST ${path} HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`,
      );
      socket.write(body);
      await once(socket, 'drain');
      expect(await text(socket)).toMatch(expectedReply);
    },
  );

  test('a body that is not JSON is 415', async () => {
    expect((await postCampaign('<name/>', 'application/xml')).status).toBe(415);
  });

  test.each(['cursor=nonsense', 'limit=101', 'status=unknown'])(
    'the query %s is 400',
    async (query) => {
      expect(
        (await sendRequest('GET', `/workspaces/${team.workspaceId}/campaigns?${query}`)).status,
      ).toBe(400);
    },
  );

  test('an id that is no UUID is 404', async () => {
    expect((await sendRequest('GET', '/campaigns/1')).status).toBe(404);
  });
});

test('an action accepts an empty JSON body', async () => {
  const { id } = await createDraftVersion(team);
  expect(await sendRequest('POST', `/versions/${id}/submit`, '')).toMatchObject({
    status: 200,
    body: { status: 'in_review' },
  });
});

describe("another workspace's record", () => {
  let otherTeam;

  beforeAll(async () => {
    otherTeam = await createTeam(server);
  });

  test('cannot be the connection of a version', async () => {
    const { id: connectionId } = await createConnection(otherTeam);
    await expect(createDraftVersion(team, { connectionId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('cannot be the brand of a campaign', async () => {
    const brand = await otherTeam.owner.client.brands.create({
      params: { id: otherTeam.workspaceId },
      body: { name: 'Theirs' },
    });
    expect((await postCampaign(JSON.stringify({ name: 'Ours', brandId: brand.id }))).status).toBe(
      404,
    );
  });

  test('is not returned by a create that reuses its id', async () => {
    const { campaignId } = await createDraftVersion(otherTeam);
    expect(await postCampaign(JSON.stringify({ id: campaignId, name: 'Ours' }))).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });
});

test('a campaign cannot be deleted while one of its posts is being sent', async () => {
  const mastodon = server.networks.feed_a;
  const connection = await createConnection(team, mastodon.createAccount('emberlark'));
  const { id, campaignId } = await createScheduledVersion(team, { connectionId: connection.id });
  mastodon.setDelay(2_000);
  const clockAdvance = server.advanceClock(11);
  await expect
    .poll(async () => (await team.editor.client.versions.get({ params: { id } })).status, {
      timeout: 30_000,
    })
    .toBe('publishing');
  await expect(
    team.editor.client.campaigns.delete({ params: { id: campaignId } }),
  ).rejects.toMatchObject({ code: 'post_being_sent' });
  await clockAdvance;
});

test.each(['/account', '/delete-account'])(
  '%s requires HTTPS and forbids sniffing',
  async (path) => {
    const { headers } = await fetch(server.url + path);
    expect(headers.get('strict-transport-security')).toContain('max-age=');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  },
);

test('a page does not pass its address on as a referrer', async () => {
  const { status, headers } = await fetch(`${server.url}/delete-account`);
  expect([status, headers.get('referrer-policy')]).toEqual([200, 'no-referrer']);
});

test('health reports the database', async () => {
  expect(await sendRequest('GET', '/health')).toEqual({
    status: 200,
    body: { database: 'ok', oldestOverdueSeconds: null },
  });
});

test("the OpenAPI document describes a route's body and reply", async () => {
  const { body } = await sendRequest('GET', '/openapi.json');
  const { requestBody, responses } = body.paths['/versions/{id}/schedule'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['scheduledAt']);
  expect(responses[200].content['application/json'].schema.properties).toHaveProperty('status');
});
