import { createConnection, createScheduledVersion } from './fixtures';

/** `createScheduledVersion` schedules this far ahead. */
export const MINUTES_UNTIL_DUE = 10;

/** Long enough for a job that is due in `MINUTES_UNTIL_DUE` to use all four attempts. */
export const MINUTES_UNTIL_LAST_ATTEMPT = 40;

let accountCount = 0;

/** Connects a new account on a fake network. `listPosts` returns what that account has live. */
export async function connectAccount(server, team, network = 'feed_a') {
  accountCount += 1;
  const name = `account${accountCount}`;
  const fake = server.networks[network];
  const connection = await createConnection(team, fake.createAccount(name));
  return {
    ...connection,
    name,
    listPosts: () => fake.posts.filter(({ account }) => account === name),
  };
}

export async function schedulePost(server, team, { network = 'feed_a', ...options } = {}) {
  const account = await connectAccount(server, team, network);
  const version = await createScheduledVersion(team, { connectionId: account.id, ...options });
  return { account, version };
}

export async function getJob(team, version) {
  const { job } = await team.viewer.client.jobs.getByVersion({ params: { id: version.id } });
  return job;
}

export function getVersion(team, version) {
  return team.viewer.client.versions.get({ params: { id: version.id } });
}

export async function listFailures(team) {
  const { items } = await team.viewer.client.activity.list({
    params: { id: team.workspaceId },
    query: { failuresOnly: true },
  });
  return items;
}

export async function getConnectionStatus(team, { id }) {
  const { status } = await team.viewer.client.connections.get({ params: { id } });
  return status;
}
