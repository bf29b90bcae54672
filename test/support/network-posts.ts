import { readFile } from 'node:fs/promises';

import { onTestFinished } from 'vitest';

import { createScheduledVersion, createTeam } from './fixtures';
import { uploadBytes } from './uploads';
import { connectAccount, MINUTES_UNTIL_DUE } from './publishing';

export const NETWORKS = ['feed_a', 'feed_b', 'video', 'viber', 'line', 'twitch_chat'];
export const VIDEO_PATH = 'test/data/media/located.mp4';
const ALT_TEXT = 'A latte with a "heart"\nand ☕';

/** A team for one test, whose end deletes the workspace and resets the fake networks. */
export async function createNetworkTeam(server) {
  const { database, networks } = server;
  const defaultSettings = NETWORKS.map((network) => ({ ...networks[network].settings }));
  const team = await createTeam(server);
  onTestFinished(async () => {
    // Its connections' checks and retries would otherwise take the next test's faults.
    await database.deleteFrom('workspaces').where('id', '=', team.workspaceId).execute();
    NETWORKS.forEach((network, index) => {
      networks[network].clearFaults();
      Object.assign(networks[network].settings ?? {}, defaultSettings[index]);
    });
  });
  return team;
}

/** Schedules a version with the files at `paths`. A video account gets a video by default. */
export async function scheduleOnAccount(
  server,
  team,
  account,
  { paths = account.network === 'video' ? [VIDEO_PATH] : [], ...options } = {},
) {
  const assets = await Promise.all(
    paths.map(async (path) =>
      uploadBytes(server, team, await readFile(path), { altText: ALT_TEXT }),
    ),
  );
  return createScheduledVersion(team, {
    connectionId: account.id,
    assetIds: assets.map(({ id }) => id),
    ...options,
  });
}

/** Connects a new account on `network` and schedules a version on it. */
export async function scheduleOnNetwork(server, team, network, options) {
  const account = await connectAccount(server, team, network);
  return { account, version: await scheduleOnAccount(server, team, account, options) };
}

/** Like `scheduleOnNetwork`, and then runs the first attempt. */
export async function publishOnNetwork(server, team, network, options) {
  const scheduled = await scheduleOnNetwork(server, team, network, options);
  await server.advanceClock(MINUTES_UNTIL_DUE);
  return scheduled;
}
