import { addMilliseconds, HOUR_MS } from '@yonkoma/domain/common/instants';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import {
  createNetworkTeam,
  publishOnNetwork,
  scheduleOnAccount,
  scheduleOnNetwork,
  VIDEO_PATH,
} from '../support/network-posts';
import {
  getJob,
  getVersion,
  MINUTES_UNTIL_DUE,
  MINUTES_UNTIL_LAST_ATTEMPT,
} from '../support/publishing';

const PHOTO_PATH = 'dev/sample-media/latte.jpg';

let server;
let networks;
let team;

beforeAll(async () => {
  server = await startTemporaryServer();
  networks = server.networks;
});
afterAll(() => server.close());
beforeEach(async () => {
  team = await createNetworkTeam(server);
});

const schedule = (network, options) => scheduleOnNetwork(server, team, network, options);
const publish = (network, options) => publishOnNetwork(server, team, network, options);
const getTimeIn = (milliseconds) => addMilliseconds(server.clock.now(), milliseconds);

describe('media', () => {
  test.each(['feed_a', 'feed_b'])('%s receives images with their alt text', async (network) => {
    const { account } = await publish(network, {
      paths: [PHOTO_PATH, 'dev/sample-media/croissant.jpg'],
    });
    const image = {
      kind: 'image',
      altText: expect.stringMatching(/^A latte with a "heart"\r?\nand ☕$/),
    };
    expect(account.listPosts()).toMatchObject([{ media: [image, image] }]);
  });

  test.each(['feed_a', 'feed_b', 'video', 'viber', 'line'])(
    '%s receives a video',
    async (network) => {
      const { account } = await publish(network, { paths: [VIDEO_PATH] });
      expect(account.listPosts().flatMap(({ media }) => media)).toMatchObject([{ kind: 'video' }]);
    },
  );

  test.each(['viber', 'line'])('%s can fetch an image without a session', async (network) => {
    const { account } = await publish(network, { paths: [PHOTO_PATH] });
    const response = await fetch(account.listPosts().at(-1).media[0].url);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  test("an image is resized to the server's limit", async () => {
    networks.feed_a.settings.maxImageBytes = 10_000;
    const { account } = await publish('feed_a', { paths: [PHOTO_PATH] });
    expect(account.listPosts()[0].media[0].sizeBytes).toBeLessThanOrEqual(10_000);
  });

  test.each(['feed_a', 'feed_b'])(
    '%s does not receive an image again on a retry',
    async (network) => {
      const { account } = await schedule(network, { paths: [PHOTO_PATH] });
      const uploadCount = networks[network].requestCounts.upload;
      networks[network].injectFault('server_error');
      await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
      expect(account.listPosts()).toHaveLength(1);
      expect(networks[network].requestCounts.upload).toBe(uploadCount + 1);
    },
  );

  test.each(['feed_a', 'feed_b'])(
    'a token that %s refuses during an upload expires the connection',
    async (network) => {
      const { account, version } = await schedule(network, { paths: [PHOTO_PATH] });
      networks[network].revokeAccount(account.name);
      await server.advanceClock(MINUTES_UNTIL_DUE);
      expect(await getJob(team, version)).toMatchObject({
        state: 'failed',
        error: 'reconnect_required',
      });
    },
  );

  test('a failed upload leaves the outcome known', async () => {
    networks.feed_a.injectFault('drop_after_accept', 1, 'upload');
    const { version } = await publish('feed_a', { paths: [PHOTO_PATH] });
    expect(await getJob(team, version)).toMatchObject({
      error: 'network_unreachable',
      mayBeLive: false,
    });
  });
});

test.each(['feed_a', 'feed_b', 'video'])('%s gives a URL that opens the post', async (network) => {
  const { version } = await publish(network);
  const response = await fetch((await getVersion(team, version)).publishedUrl);
  expect(await response.text()).toContain(version.text);
});

test.each(['feed_a', 'feed_b', 'video', 'twitch_chat'])(
  "a retry waits for the end of %s's rate limit",
  async (network) => {
    networks[network].injectFault('rate_limit');
    const { version } = await publish(network);
    const { error, runAt } = await getJob(team, version);
    expect(error).toBe('rate_limited');
    expect(Date.parse(runAt) - Date.parse(version.scheduledAt)).toBeGreaterThanOrEqual(90_000);
  },
);

test.each(['html_reply', 'oversized_reply'])(
  'Twitch is not taken to have posted after %s',
  async (fault) => {
    networks.twitch_chat.injectFault(fault);
    const { version } = await publish('twitch_chat');
    expect(await getJob(team, version)).toMatchObject({
      state: 'failed',
      error: 'outcome_unknown',
    });
  },
);

test('two Twitch announcements that fall due together each need one attempt', async () => {
  const { account, version } = await schedule('twitch_chat');
  const secondVersion = await scheduleOnAccount(server, team, account, {
    scheduledAt: version.scheduledAt,
  });
  await server.advanceClock(MINUTES_UNTIL_DUE);
  expect([await getJob(team, version), await getJob(team, secondVersion)]).toMatchObject([
    { state: 'done', attempts: 1 },
    { state: 'done', attempts: 1 },
  ]);
});

describe.each(['feed_a', 'feed_b', 'video'])('two identical versions on %s', (network) => {
  async function publishBoth(faults) {
    const { account, version } = await schedule(network);
    const secondVersion = await scheduleOnAccount(server, team, account, {
      scheduledAt: version.scheduledAt,
    });
    for (const fault of faults) networks[network].injectFault(fault);
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    const versions = [await getVersion(team, version), await getVersion(team, secondVersion)];
    return {
      postCount: account.listPosts().length,
      urlCount: new Set(versions.flatMap(({ publishedUrl }) => publishedUrl ?? [])).size,
    };
  }

  test('each get a post when only the first request is lost', async () => {
    expect(await publishBoth(['drop_before_accept'])).toEqual({ postCount: 2, urlCount: 2 });
  });

  test('each get a post when both outcomes are unknown', async () => {
    const faults = ['drop_before_accept', 'drop_after_accept'];
    expect(await publishBoth(faults)).toEqual({ postCount: 2, urlCount: 2 });
  });
});

describe('Mastodon', () => {
  test.each([[[]], [[PHOTO_PATH]]])(
    'posts once on a server that ignores the idempotency key (media: %j)',
    async (paths) => {
      networks.feed_a.settings.honorsIdempotencyKey = false;
      const { account, version } = await schedule('feed_a', {
        paths,
        text: 'Hi @theo@social.example & <all>\n\nhttps://emberlark.example/?a=1&b=2',
      });
      networks.feed_a.injectFault('drop_after_accept');
      await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
      expect(account.listPosts()).toHaveLength(1);
      expect(await getJob(team, version)).toMatchObject({ state: 'done' });
    },
  );

  test("does not take yesterday's identical post for this one", async () => {
    const { account, version } = await schedule('feed_a');
    networks.feed_a.addPost({
      account: account.name,
      text: version.text,
      createdAt: getTimeIn(-24 * HOUR_MS),
    });
    networks.feed_a.injectFault('drop_before_accept');
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    expect(account.listPosts()).toHaveLength(2);
  });

  test('sends nothing while the look-up fails', async () => {
    networks.feed_a.injectFault('drop_before_accept');
    const { account, version } = await publish('feed_a');
    networks.feed_a.injectFault('server_error', Infinity, 'read');
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    expect(account.listPosts()).toEqual([]);
    expect(await getJob(team, version)).toMatchObject({ state: 'failed', mayBeLive: true });
  });
});

test('Misskey receives a file again after it was deleted from the drive', async () => {
  networks.feed_b.injectFault('reject');
  const { account } = await publish('feed_b', { paths: [PHOTO_PATH] });
  networks.feed_b.drive.clear();
  await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
  expect(account.listPosts()).toMatchObject([{ media: [{ kind: 'image' }] }]);
});

describe('PeerTube', () => {
  test('resumes an interrupted upload from the bytes that arrived', async () => {
    networks.video.settings.maxChunkBytes = 1_000;
    networks.video.injectFault('drop_before_accept');
    const { account } = await publish('video');
    const uploadCount = networks.video.requestCounts.upload;
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    expect(account.listPosts()).toHaveLength(1);
    expect(networks.video.requestCounts.upload).toBe(uploadCount);
  });

  test('is not published until transcoding ends', async () => {
    networks.video.settings.processingMs = HOUR_MS;
    const { account, version } = await schedule('video');
    server.clock.setTime(version.scheduledAt);
    await vi.waitFor(() => expect(account.listPosts()).toHaveLength(1), 30_000);
    expect(await getVersion(team, version)).toMatchObject({ status: 'publishing' });
    networks.video.settings.processingMs = 0;
    await server.waitUntilIdle();
    expect(await getVersion(team, version)).toMatchObject({ status: 'published' });
  });

  test('keeps no video that it could not transcode', async () => {
    networks.video.settings.failsTranscoding = true;
    const { account, version } = await publish('video');
    expect(await getJob(team, version)).toMatchObject({
      error: 'media_rejected',
      mayBeLive: false,
    });
    expect(account.listPosts()).toEqual([]);
  });

  test('does not receive a video again while a moderator holds it', async () => {
    networks.video.settings.holdsVideos = true;
    const { account, version } = await publish('video');
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    expect(await getJob(team, version)).toMatchObject({
      error: 'held_for_moderation',
      mayBeLive: true,
    });
    expect(account.listPosts()).toHaveLength(1);
  });
});

describe('Viber', () => {
  test('resumes after the last message sent', async () => {
    const { account } = await schedule('viber', { paths: [PHOTO_PATH] });
    networks.viber.injectFault('unavailable', 1, 'post', { skipCount: 1 });
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    expect(account.listPosts()).toMatchObject([{ media: [] }, { media: [{ kind: 'image' }] }]);
  });

  test('has its webhook set again when it was removed', async () => {
    const { account } = await schedule('viber');
    networks.viber.webhookByAccount.clear();
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(account.listPosts()).toHaveLength(1);
  });
});

describe('LINE', () => {
  test('reports its monthly limit as certainly not sent', async () => {
    networks.line.settings.hasReachedMonthlyLimit = true;
    const { version } = await publish('line');
    expect(await getJob(team, version)).toMatchObject({
      error: 'quota_exceeded',
      mayBeLive: false,
    });
  });

  test('is not sent a repeat once the retry key has expired', async () => {
    networks.line.injectFault('drop_after_accept');
    const { account, version } = await publish('line');
    server.clock.setTime(getTimeIn(25 * HOUR_MS));
    await server.waitUntilIdle();
    expect(await getJob(team, version)).toMatchObject({
      state: 'failed',
      error: 'outcome_unknown',
    });
    expect(account.listPosts()).toHaveLength(1);
  });
});
