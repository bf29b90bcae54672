import { randomUUID } from 'node:crypto';

import { getTranslator } from '@yonkoma/server/i18n/translator';
import { createFlagMessage } from '@yonkoma/server/notifications/messages';
import { PublishError } from '@yonkoma/server/publishers/publish-error';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { FakePublisher } from '../fakes/fake-publisher';
import { createEmail } from '../support/accounts';
import { createTeam, createUser } from '../support/fixtures';
import { listMail } from '../support/mail';
import { MINUTES_UNTIL_DUE, schedulePost } from '../support/publishing';

const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
const ARABIC = /\p{Script=Arabic}/u;

let server;

beforeAll(async () => {
  server = await startTemporaryServer({ logLevel: 'fatal' });
});
afterAll(() => server.close());

describe('a failed post', () => {
  const recipients = [
    ['owner', 'ja', JAPANESE],
    ['editor', 'ar', ARABIC],
  ];
  let team;

  beforeAll(async () => {
    team = await createTeam(server);
    for (const [role, locale] of recipients) {
      await team[role].client.accounts.update({ body: { locale } });
    }
    const publisher = new FakePublisher();
    publisher.setToFail(new PublishError('outcome_unknown', 'no reply'));
    server.dependencies.publishers.feed_a = publisher;
    await schedulePost(server, team, { name: 'Launch' });
    await server.advanceClock(MINUTES_UNTIL_DUE);
    await server.waitUntilIdle();
  });

  const getFailureTitle = (locale) =>
    getTranslator(locale)._('Post failed: {name}', { name: 'Launch' });

  test.each(recipients)('sends the %s a push in %s', (role, locale, script) => {
    const { title, body } = server.pushSender.pushes.findLast(
      ({ userId }) => userId === team[role].id,
    );
    expect(title).toBe(getFailureTitle(locale));
    expect(title).toMatch(script);
    expect(body).toMatch(script);
  });

  test.each(recipients)('sends the %s an e-mail in %s', async (role, locale, script) => {
    const { subject, text } = (await listMail(server, team[role].email)).at(-1);
    expect(subject).toBe(getFailureTitle(locale));
    expect(subject).toMatch(script);
    expect(text).not.toMatch(/It may have been posted|View details|You get this e-mail/);
  });
});

test.each([
  ['an address with no account', async () => createEmail()],
  ['an account in another language', async () => (await createUser(server)).email],
])("an invite to %s is in the workspace's language", async (_, createAddress) => {
  const { owner, workspaceId } = await createTeam(server);
  const params = { id: workspaceId };
  const email = await createAddress();
  await owner.client.workspaces.update({ params, body: { defaultLocale: 'ja' } });

  await owner.client.team.createInvite({
    params,
    body: { id: randomUUID(), email, role: 'editor' },
  });

  const [{ subject }] = await listMail(server, email);
  expect(subject).toMatch(JAPANESE);
});

test.each([
  ['th', '2027'],
  ['fa', '۲۰۲۷'],
])('a date in a %s notification has the Gregorian year', (locale, expectedYear) => {
  const context = { event: { id: randomUUID(), details: {} }, timeZone: 'UTC' };
  const { body } = createFlagMessage(getTranslator(locale), context, '2027-01-21T00:00:00.000Z');
  expect(body).toContain(expectedYear);
});
