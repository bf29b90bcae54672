import { createEmail } from './accounts';
import { createScheduledVersion } from './fixtures';
import { uploadPhoto } from './media';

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

/**
 * Fills a route's pattern with `parameters`. `:id` defaults to the id of the route's resource, and
 * any other parameter to an unknown value.
 */
export function createRoutePath(pattern, idsByResource, parameters) {
  const values = { id: idsByResource[pattern.split('/')[1]], ...parameters };
  return pattern.replace(/:(\w+)/g, (_match, name) => values[name] ?? 'unknown');
}
