import { vi } from 'vitest';

import { createEmail, PASSWORD } from '../support/accounts';
import { createSubmittedVersion, createTeam, createUser } from '../support/fixtures';
import { createRotatedPhoto } from '../support/media';
import { createResources } from '../support/route-resources';

/** Replaced with a new id in each request, so that none is taken for a replay of an earlier one. */
export const NEW_ID = '11111111-1111-4111-8111-111111111111';

/** A workspace with a record of each resource, and valid values by field name. */
export async function createWorkspace(server) {
  const team = await createTeam(server);
  const ids = await createResources(server, team);
  const examples = {
    email: `${NEW_ID}@example.com`,
    password: PASSWORD,
    newPassword: PASSWORD,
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
    commentId: NEW_ID,
    connectionId: ids.connections,
    connectionIds: [ids.connections],
    versionId: ids.versions,
    versionIds: [ids.versions],
  };
  const parameters = { userId: team.viewer.id, kind: 'version', value: ids.versions };
  return { team, caller: team.owner, ids, examples, parameters, photo: await createRotatedPhoto() };
}

/** The token of the `/<firstSegment>/<token>` URL that was mailed to `address`. */
async function readPageToken(server, address, firstSegment) {
  const pattern = new RegExp(`/${firstSegment}/([\\w-]+)`);
  const mail = await vi.waitUntil(
    () => server.smtpSink.messages.find(({ to, text }) => to === address && pattern.test(text)),
    { timeout: 60_000 },
  );
  return pattern.exec(mail.text)[1];
}

async function addVersionInReview(_server, { team, ids, examples }) {
  const version = await createSubmittedVersion(team, { assetIds: [ids.assets] });
  Object.assign(ids, { versions: version.id, campaigns: version.campaignId });
  examples.versionId = version.id;
}

async function addGuestLink(server, workspace) {
  const { team, ids, parameters } = workspace;
  await addVersionInReview(server, workspace);
  const { email } = await team.owner.client.guestReviews.create({
    params: { id: ids.campaigns },
    body: { email: createEmail(), guestName: 'Client' },
  });
  const token = await readPageToken(server, email, 'review');
  Object.assign(parameters, { token, assetId: ids.assets, variant: 'content' });
}

async function addDeletionLink(server, { team, parameters }) {
  const { email } = team.owner;
  await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ email }),
  });
  parameters.token = await readPageToken(server, email, 'delete-account');
}

async function addFeedLink(_server, { team, parameters }) {
  const { url } = await team.owner.client.calendar.createFeed({ params: { id: team.workspaceId } });
  parameters.token = url.split('/').at(-2);
}

async function addMediaLink({ database }, { ids, parameters }) {
  const { publicToken } = await database
    .selectFrom('assets')
    .select('publicToken')
    .where('id', '=', ids.assets)
    .executeTakeFirstOrThrow();
  Object.assign(parameters, { token: publicToken, fileName: 'preview.jpeg' });
}

/** Without its step, each of these routes would refuse a request before it reads the input. */
const SETUP_BY_ROUTE_URL = {
  '/versions/:id/approvals': addVersionInReview,
  '/review/:token': addGuestLink,
  '/review/:token/media/:assetId/:variant': addGuestLink,
  '/delete-account/:token': addDeletionLink,
  '/calendar-feeds/:token/schedule.ics': addFeedLink,
  '/media/:token/:fileName': addMediaLink,
};

/** A write that turns out to be valid can delete records, so it gets a workspace or user of its own. */
export async function prepareWorkspace(server, { method, url, config }, sharedWorkspace) {
  const setUp = SETUP_BY_ROUTE_URL[url];
  if (!setUp && (method === 'GET' || config.access === 'public')) return sharedWorkspace;
  if (config.access === 'account') return { ...sharedWorkspace, caller: await createUser(server) };
  const workspace = await createWorkspace(server);
  await setUp?.(server, workspace);
  return workspace;
}
