import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createEmail } from '../../../test/support/accounts';
import { listMail } from '../../../test/support/mail';
import { createAppLink } from '../links/app-links';
import { enqueueMail } from './enqueue-mail';

const TOKEN = 'secret-token';

let server;
beforeAll(async () => {
  const appLinks = {
    iosAppId: 'TEAM123456.com.example.yonkoma',
    androidPackage: 'com.example.yonkoma',
    androidFingerprints: ['AB:CD'],
  };
  server = await startTemporaryServer({ config: { appLinks } });
});
afterEach(() => {
  server.smtpSink.isFailing = false;
});
afterAll(() => server.close());

function createMail(fields = {}) {
  return {
    to: createEmail(),
    locale: 'en',
    subject: 'Sign in',
    paragraphs: ['Welcome back.'],
    action: { label: 'Sign in', link: createAppLink('magic-link', TOKEN) },
    ...fields,
  };
}

async function deliverMail(mail) {
  await enqueueMail(server.database, server.dependencies, mail);
  return (await listMail(server, mail.to))[0];
}

describe('e-mail', () => {
  test('holds the app link and its web URL in both parts', async () => {
    const { text, html } = await deliverMail(createMail());
    for (const link of [
      `yonkoma://magic-link/${TOKEN}`,
      `${server.url}/open/magic-link/${TOKEN}`,
    ]) {
      expect(text).toContain(`\n${link}\n`);
      expect(html).toContain(`href="${link}"`);
    }
  });

  test('keeps markup as text', async () => {
    const markup = '<b onclick="x">Tom & Co</b>';
    const { subject, text, html } = await deliverMail(
      createMail({ subject: markup, paragraphs: [markup], quote: markup, footnote: markup }),
    );
    expect(subject).toBe(markup);
    expect(text).toContain(markup);
    expect(html).not.toContain('<b ');
  });

  test('keeps a line break in the subject out of the headers', async () => {
    const { subject } = await deliverMail(
      createMail({ subject: 'Launch\r\nBcc: other@example.com' }),
    );
    expect(subject).toBe('Launch Bcc: other@example.com');
    expect(await listMail(server, 'other@example.com')).toEqual([]);
  });

  test('runs right to left in Arabic', async () => {
    expect((await deliverMail(createMail({ locale: 'ar' }))).html).toContain('lang="ar" dir="rtl"');
  });

  test('is not sent when its transaction rolls back', async () => {
    const mail = createMail();
    const rollback = server.database.transaction().execute(async (transaction) => {
      await enqueueMail(transaction, server.dependencies, mail);
      throw new Error('rollback');
    });
    await expect(rollback).rejects.toThrow('rollback');
    expect(await listMail(server, mail.to)).toEqual([]);
  });

  test('is delivered once after an outage of the SMTP server', async () => {
    const mail = createMail();
    server.smtpSink.isFailing = true;
    await deliverMail(mail);
    await server.advanceClock(5);
    server.smtpSink.isFailing = false;
    await server.advanceClock(60);
    expect(await listMail(server, mail.to)).toHaveLength(1);
  });

  test('keeps its Message-ID when it is sent again', async () => {
    const mail = createMail();
    const sendSpy = vi.spyOn(server.dependencies.mailer, 'send');
    onTestFinished(() => sendSpy.mockRestore());
    sendSpy.mockRejectedValueOnce(new Error('reply was lost'));
    await deliverMail(mail);
    await server.advanceClock(2);
    const messageIds = sendSpy.mock.calls.map(([{ messageId }]) => messageId);
    expect(messageIds).toEqual([expect.stringMatching(/^<.+@.+>$/), messageIds[0]]);
  });

  test('waits in the queue without its token in plain text', async () => {
    server.smtpSink.isFailing = true;
    await deliverMail(createMail());
    const { rows } = await sql`select payload from graphile_worker._private_jobs`.execute(
      server.database,
    );
    expect(JSON.stringify(rows)).toContain('encryptedMessage');
    expect(JSON.stringify(rows)).not.toContain(TOKEN);
  });
});

describe('the links of an e-mail', () => {
  test.each([
    '/open/settings/1',
    '/open/activity/%22%3E%3Cb%3E',
    '/open/activity/',
    '/open/activity',
    '/open',
  ])('shows Not found for %s', async (path) => {
    const response = await fetch(server.url + path);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('<h1>Not found</h1>');
  });

  test('associates the landing pages with the iOS app', async () => {
    const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);
    expect((await response.json()).applinks.details).toEqual([
      { appIDs: ['TEAM123456.com.example.yonkoma'], components: [{ '/': '/open/*' }] },
    ]);
  });

  test('associates the server with the Android app', async () => {
    const response = await fetch(`${server.url}/.well-known/assetlinks.json`);
    expect(await response.json()).toMatchObject([
      { target: { package_name: 'com.example.yonkoma', sha256_cert_fingerprints: ['AB:CD'] } },
    ]);
  });
});
