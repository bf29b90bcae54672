import { enforceRetention } from '@yonkoma/server/activity/retention';
import { notifyOfEventTask } from '@yonkoma/server/notifications/notify-of-event';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { FakePublisher } from '../fakes/fake-publisher';
import { scheduleFailure } from '../support/failing-post';
import {
  createApprovedVersion,
  createDraftVersion,
  createScheduledVersion,
  createSubmittedVersion,
  createTeam,
} from '../support/fixtures';
import { listMail } from '../support/mail';
import { getJob, listFailures, MINUTES_UNTIL_DUE, schedulePost } from '../support/publishing';

let server;
let team;

beforeAll(async () => {
  server = await startTemporaryServer({ logLevel: 'fatal' });
});
afterAll(() => server.close());

beforeEach(async () => {
  await server.waitUntilIdle();
  server.smtpSink.isFailing = false;
  server.pushSender.isFailing = false;
  team = await createTeam(server);
});

/** The roles that got a push, and those that got an e-mail, whose title starts with `prefix`. */
async function listRecipients(prefix) {
  await server.waitUntilIdle();
  const findRoles = (messages, isFor) =>
    ['owner', 'editor', 'approver', 'viewer'].flatMap((role) =>
      messages.filter((message) => isFor(message, team[role])).map(() => role),
    );
  return {
    push: findRoles(
      server.pushSender.pushes,
      ({ userId, title }, user) => userId === user.id && title.startsWith(prefix),
    ),
    email: findRoles(
      server.smtpSink.messages,
      ({ to, subject }, user) => to === user.email && subject.startsWith(prefix),
    ),
  };
}

async function createFailure(options) {
  await scheduleFailure(server, team, options);
  await server.advanceClock(MINUTES_UNTIL_DUE);
  const [event] = await listFailures(team);
  return event;
}

describe('a failure alert', () => {
  const ownerAndAuthor = ['owner', 'editor'];

  test('goes once to an owner who is also the author', async () => {
    await scheduleFailure(server, team);
    await server.database
      .updateTable('versions')
      .set({ authorId: team.owner.id })
      .where('workspaceId', '=', team.workspaceId)
      .execute();
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(await listRecipients('Post failed')).toEqual({ push: ['owner'], email: ['owner'] });
  });

  test('is not repeated when its task runs twice', async () => {
    const event = await createFailure();
    await notifyOfEventTask.run(server.dependencies, { eventId: event.id });
    expect(await listRecipients('Post failed')).toEqual({
      push: ownerAndAuthor,
      email: ownerAndAuthor,
    });
  });

  test.each([
    ['push', 'pushSender', { push: [], email: ownerAndAuthor }],
    ['SMTP', 'smtpSink', { push: ownerAndAuthor, email: [] }],
  ])(
    'outlasts an outage of %s, which does not stop the other channel',
    async (_, name, expected) => {
      await scheduleFailure(server, team);
      await server.waitUntilIdle();
      server[name].isFailing = true;
      await server.advanceClock(MINUTES_UNTIL_DUE);
      expect(await listRecipients('Post failed')).toEqual(expected);
      server[name].isFailing = false;
      await server.advanceClock(2);
      expect(await listRecipients('Post failed')).toEqual({
        push: ownerAndAuthor,
        email: ownerAndAuthor,
      });
    },
  );

  test('skips an author who was removed', async () => {
    await scheduleFailure(server, team);
    await team.owner.client.team.removeMember({
      params: { id: team.workspaceId, userId: team.editor.id },
    });
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(await listRecipients('Post failed')).toEqual({ push: ['owner'], email: ['owner'] });
  });

  test('that waits out an outage skips an author who is removed meanwhile', async () => {
    await scheduleFailure(server, team);
    await server.waitUntilIdle();
    server.smtpSink.isFailing = true;
    server.pushSender.isFailing = true;
    await server.advanceClock(MINUTES_UNTIL_DUE);
    await team.owner.client.team.removeMember({
      params: { id: team.workspaceId, userId: team.editor.id },
    });
    server.smtpSink.isFailing = false;
    server.pushSender.isFailing = false;
    await server.advanceClock(2);
    expect(await listRecipients('Post failed')).toEqual({ push: ['owner'], email: ['owner'] });
  });

  test('keeps markup and line breaks in names and network messages as text', async () => {
    await createFailure({
      name: '<b>Sale</b>\r\nBcc: other@example.com',
      networkMessage: '<script>alert(1)</script>',
    });
    const { subject, html } = server.smtpSink.messages.findLast(
      ({ to }) => to === team.owner.email,
    );
    expect(subject).toMatch(/^Post failed: <b>Sale<\/b> +Bcc: other@example.com$/);
    expect(html).toContain('alert(1)');
    expect(html).not.toMatch(/<b>Sale|<script>/);
  });

  test('is followed by one reminder e-mail when two retention runs flag it', async () => {
    const event = await createFailure();
    const clock = {
      now: () => new Date(Date.parse(event.createdAt) + 14 * 86_400_000).toISOString(),
    };
    const dependencies = { ...server.dependencies, clock };
    await Promise.all([enforceRetention(dependencies), enforceRetention(dependencies)]);
    await server.advanceClock(14 * 24 * 60);
    expect(await listRecipients('Failure not handled')).toEqual({
      push: [],
      email: ownerAndAuthor,
    });
  });
});

test("a failure ignores another workspace's version that reuses its target's id", async () => {
  const event = await createFailure();
  server.dependencies.publishers.feed_a = new FakePublisher();
  const { version } = await schedulePost(server, await createTeam(server));
  await server.database
    .updateTable('activity_events')
    .set({ targetId: version.id })
    .where('id', '=', event.id)
    .execute();
  await server.advanceClock(MINUTES_UNTIL_DUE);
  expect(await listFailures(team)).toMatchObject([{ handled: false, job: null }]);
});

test('the owner is told of an expired connection', async () => {
  await createFailure({ code: 'reconnect_required' });
  expect(await listRecipients('Reconnect required')).toEqual({ push: ['owner'], email: ['owner'] });
});

test('those who can decide are asked to review', async () => {
  await createSubmittedVersion(team);
  const reviewers = ['owner', 'approver'];
  expect(await listRecipients('Review requested')).toEqual({ push: reviewers, email: reviewers });
});

test('the author is told of a decision', async () => {
  await createApprovedVersion(team);
  expect(await listRecipients('Approved')).toEqual({ push: ['editor'], email: [] });
});

test("a decision's e-mail quotes its note", async () => {
  const { id, revision } = await createSubmittedVersion(team);
  await team.editor.client.notifications.updatePreferences({
    body: { decisions: { push: false, email: true } },
  });
  await team.approver.client.versions.decide({
    params: { id },
    body: { decision: 'changes_requested', revision, note: 'Use the new logo.' },
  });
  const [message] = await listMail(server, team.editor.email);
  expect(message.text).toContain('> Use the new logo.');
});

test('a comment reaches the author and those it mentions, but not its writer', async () => {
  const { id } = await createDraftVersion(team);
  await team.approver.client.comments.create({
    params: { id },
    body: { body: '@Ines what do you think?', mentionedUserIds: [team.viewer.id] },
  });
  expect((await listRecipients('New comment')).push).toEqual(['editor', 'viewer']);
});

test('a preference turns off one channel for one user', async () => {
  const body = { reviewRequests: { push: false, email: true } };
  await team.approver.client.notifications.updatePreferences({ body });
  await createSubmittedVersion(team);
  expect(await listRecipients('Review requested')).toEqual({
    push: ['owner'],
    email: ['owner', 'approver'],
  });
});

describe('a manual post', () => {
  test('notifies its author when due and reminds them once after 30 minutes', async () => {
    await createScheduledVersion(team);
    await server.advanceClock(MINUTES_UNTIL_DUE + 28);
    expect((await listRecipients('Time to post')).push).toEqual(['editor']);
    expect((await listRecipients('Not posted yet')).push).toEqual([]);
    await server.advanceClock(120);
    expect((await listRecipients('Not posted yet')).push).toEqual(['editor']);
  });

  test('brings no reminder once it is posted', async () => {
    const version = await createScheduledVersion(team);
    await server.advanceClock(MINUTES_UNTIL_DUE);
    const { id } = await getJob(team, version);
    await team.editor.client.jobs.complete({ params: { id }, body: {} });
    await server.advanceClock(60);
    expect((await listRecipients('Not posted yet')).push).toEqual([]);
  });
});
