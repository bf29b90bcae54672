import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import {
  createClient,
  createEmail,
  getErrorCode,
  PASSWORD,
  registerUser,
} from '../../../test/support/accounts';
import { listMail, readMailedToken } from '../../../test/support/mail';
import { MAX_USABLE_LINK_COUNT } from './account-links';

let server;
let accounts;
beforeAll(async () => {
  server = await startTemporaryServer();
  accounts = createClient(server).accounts;
});
afterAll(() => server.close());

const logIn = (email, password = PASSWORD) => accounts.login({ body: { email, password } });
const getSessionError = (token) => getErrorCode(createClient(server, token).accounts.get());
const redeemMagicLink = (token) => accounts.redeemMagicLink({ body: { token } });
const resetPassword = (token, newPassword = 'a new password') =>
  accounts.resetPassword({ body: { token, newPassword } });

async function requestMagicLinkToken(email) {
  await accounts.requestMagicLink({ body: { email } });
  return readMailedToken(server, email, 'magic-link');
}

async function requestResetToken(email) {
  await accounts.requestPasswordReset({ body: { email } });
  return readMailedToken(server, email, 'reset-password');
}

describe('password accounts', () => {
  test('matches an address regardless of case and outer spaces', async () => {
    const email = createEmail();
    const user = await registerUser(server, { email: ` ${email.toUpperCase()}` });
    expect((await logIn(`${email} `)).user).toMatchObject({ id: user.id, email });
  });

  test('refuses a second account for an address', async () => {
    const { email } = await registerUser(server);
    expect(await getErrorCode(registerUser(server, { email: email.toUpperCase() }))).toBe(
      'email_taken',
    );
  });

  test.each([
    { password: 'short' },
    { email: 'no-at-sign' },
    { displayName: '  ' },
    { displayName: 'a\0b' },
  ])('refuses to register %j', async (profile) => {
    expect(await getErrorCode(registerUser(server, profile))).toBe('invalid_request');
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await registerUser(server);
    const wrongPassword = await logIn(email, 'wrong password').catch((error) => error);
    expect(wrongPassword.code).toBe('invalid_credentials');
    expect(await logIn(createEmail()).catch((error) => error)).toEqual(wrongPassword);
  });

  test('stores an argon2id hash and no token', async () => {
    const { id, email, token } = await registerUser(server);
    const linkToken = await requestMagicLinkToken(email);
    const rows = await server.database
      .selectFrom('users')
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .innerJoin('account_links', 'account_links.userId', 'users.id')
      .select(['passwordHash', 'sessions.tokenHash as sessionHash', 'account_links.tokenHash'])
      .where('users.id', '=', id)
      .execute();
    expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${linkToken}`));
  });

  test('saves the profile', async () => {
    const { client } = await registerUser(server);
    const profile = { displayName: 'Mika', locale: 'ja', theme: 'manga' };
    await client.accounts.update({ body: profile });
    expect(await client.accounts.get()).toMatchObject({ ...profile, hasPassword: true });
  });

  test('ends only the current session at sign-out', async () => {
    const user = await registerUser(server);
    const otherSession = await logIn(user.email);
    await user.client.accounts.logout();
    expect(await getSessionError(user.token)).toBe('unauthenticated');
    expect(await getSessionError(otherSession.token)).toBeNull();
  });

  test('ends every session and unused link when signing out everywhere', async () => {
    const user = await registerUser(server);
    const otherSession = await logIn(user.email);
    const linkToken = await requestMagicLinkToken(user.email);
    await user.client.accounts.logoutEverywhere();
    expect(await getSessionError(user.token)).toBe('unauthenticated');
    expect(await getSessionError(otherSession.token)).toBe('unauthenticated');
    expect(await getErrorCode(redeemMagicLink(linkToken))).toBe('link_revoked');
  });
});

describe('changing the password', () => {
  test('needs the current password, and a wrong one keeps the session', async () => {
    const { client, token } = await registerUser(server);
    const body = { currentPassword: 'wrong password', newPassword: 'a new password' };
    expect(await getErrorCode(client.accounts.changePassword({ body }))).toBe('password_incorrect');
    expect(await getSessionError(token)).toBeNull();
  });

  test('replaces the password and ends the other sessions', async () => {
    const { client, email, token } = await registerUser(server);
    const otherSession = await logIn(email);
    await client.accounts.changePassword({
      body: { currentPassword: PASSWORD, newPassword: 'a new password' },
    });
    expect(await getErrorCode(logIn(email))).toBe('invalid_credentials');
    expect(await getErrorCode(logIn(email, 'a new password'))).toBeNull();
    expect(await getSessionError(otherSession.token)).toBe('unauthenticated');
    expect(await getSessionError(token)).toBeNull();
  });
});

describe('mailed links', () => {
  test('accepts a request for an unknown address and sends nothing', async () => {
    const email = createEmail();
    await accounts.requestMagicLink({ body: { email } });
    await accounts.requestPasswordReset({ body: { email } });
    expect(await listMail(server, email)).toEqual([]);
  });

  test('signs in once when a link is redeemed twice at the same time', async () => {
    const token = await requestMagicLinkToken((await registerUser(server)).email);
    const codes = await Promise.all(
      [token, token].map((each) => getErrorCode(redeemMagicLink(each))),
    );
    expect(codes.toSorted()).toEqual(['link_used', null]);
  });

  test('expires after 30 minutes', async () => {
    const token = await requestMagicLinkToken((await registerUser(server)).email);
    await server.advanceClock(31);
    expect(await getErrorCode(redeemMagicLink(token))).toBe('link_expired');
  });

  test('does not accept a sign-in token as a reset token', async () => {
    const token = await requestMagicLinkToken((await registerUser(server)).email);
    expect(await getErrorCode(resetPassword(token))).toBe('link_invalid');
  });

  test('is not used up by loading its landing page', async () => {
    const token = await requestMagicLinkToken((await registerUser(server)).email);
    const page = await fetch(`${server.url}/open/magic-link/${token}`);
    expect(await page.text()).toContain(`href="yonkoma://magic-link/${token}"`);
    expect(await getErrorCode(redeemMagicLink(token))).toBeNull();
  });

  test('stops mailing while enough links are unused', async () => {
    const { email } = await registerUser(server);
    for (let index = 0; index <= MAX_USABLE_LINK_COUNT; index += 1) {
      await accounts.requestMagicLink({ body: { email } });
    }
    expect(await listMail(server, email)).toHaveLength(MAX_USABLE_LINK_COUNT);
  });

  test('resets the password and ends the earlier sessions', async () => {
    const user = await registerUser(server);
    const session = await resetPassword(await requestResetToken(user.email));
    expect(await getSessionError(session.token)).toBeNull();
    expect(await getSessionError(user.token)).toBe('unauthenticated');
    expect(await getErrorCode(logIn(user.email))).toBe('invalid_credentials');
    expect(await getErrorCode(logIn(user.email, 'a new password'))).toBeNull();
  });

  test('keeps a reset link when the new password is too short', async () => {
    const token = await requestResetToken((await registerUser(server)).email);
    expect(await getErrorCode(resetPassword(token, 'short'))).toBe('invalid_request');
    expect(await getErrorCode(resetPassword(token))).toBeNull();
  });
});

describe('the first proof of an address', () => {
  test('ends the password and sessions that were set up before it', async () => {
    const earlierUser = await registerUser(server);
    const session = await redeemMagicLink(await requestMagicLinkToken(earlierUser.email));
    expect(session.isPasswordCleared).toBe(true);
    expect(await getSessionError(earlierUser.token)).toBe('unauthenticated');
    expect(await getErrorCode(logIn(earlierUser.email))).toBe('invalid_credentials');
  });

  test('ends a calendar feed that was set up before it', async () => {
    const { client, email } = await registerUser(server);
    const { id } = await client.workspaces.create({
      body: { name: 'Studio', defaultLocale: 'en', timeZone: 'UTC' },
    });
    const { url } = await client.calendar.createFeed({ params: { id } });
    await redeemMagicLink(await requestMagicLinkToken(email));
    expect((await fetch(url)).status).toBe(404);
  });

  test('happens once, so a later link keeps the password and sessions', async () => {
    const { email } = await registerUser(server);
    const firstSession = await redeemMagicLink(await requestMagicLinkToken(email));
    await createClient(server, firstSession.token).accounts.changePassword({
      body: { newPassword: PASSWORD },
    });
    const secondSession = await redeemMagicLink(await requestMagicLinkToken(email));
    expect(secondSession.isPasswordCleared).toBe(false);
    expect(await getSessionError(firstSession.token)).toBeNull();
    expect(await getErrorCode(logIn(email))).toBeNull();
  });
});
