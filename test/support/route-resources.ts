import { openAsBlob } from 'node:fs';

import { createEmail } from './accounts';
import { createScheduledVersion } from './fixtures';

/** One record in the team's workspace for each first path segment; returns their ids by segment. */
export async function createResources(server, team) {
  const { client } = team.owner;
  const params = { id: team.workspaceId };
  const version = await createScheduledVersion(team);
  const brand = await client.brands.create({ params, body: { name: 'Emberlark' } });
  const resources = {
    workspaces: params,
    campaigns: { id: version.campaignId },
    connections: { id: version.connectionId },
    versions: version,
    brands: brand,
    products: await client.brands.createProduct({
      params: { id: brand.id },
      body: { name: 'Beans' },
    }),
    comments: await client.comments.create({ params: { id: version.id }, body: { body: 'Nice' } }),
    jobs: await server.database
      .selectFrom('publish_jobs')
      .select('id')
      .where('versionId', '=', version.id)
      .executeTakeFirstOrThrow(),
    activity: (await client.activity.list({ params, query: {} })).items[0],
    assets: await uploadPhoto(server, team),
    invites: await client.team.createInvite({
      params,
      body: { email: createEmail(), role: 'viewer' },
    }),
    'guest-reviews': await client.guestReviews.create({
      params: { id: version.campaignId },
      body: { email: createEmail(), guestName: 'Client' },
    }),
  };
  return Object.fromEntries(Object.entries(resources).map(([name, { id }]) => [name, id]));
}

async function uploadPhoto(server, { owner, workspaceId }) {
  const body = new FormData();
  body.set('file', await openAsBlob('dev/sample-media/latte.jpg'), 'latte.jpg');
  const response = await fetch(`${server.url}/assets/upload?workspaceId=${workspaceId}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.token}` },
    body,
  });
  return response.json();
}

/** Fills a route's pattern with existing ids. A token or other parameter gets an unknown value. */
export function createRoutePath(pattern, idsByResource, memberId) {
  return pattern
    .replace(':id', idsByResource[pattern.split('/')[1]])
    .replace(':userId', memberId)
    .replace(/:\w+/g, 'unknown');
}
