import type { User } from '@yonkoma/domain/accounts/schemas';
import { accountApi } from '@yonkoma/domain/api';
import { DomainError } from '@yonkoma/domain/common/errors';
import { parseRequest } from '@yonkoma/domain/common/parse-request';

import type { ApiOptions } from '@/lib/api/create-api-client';
import { deriveClient } from '@/lib/api/derive-client';
import { UnreachableError } from '@/lib/api/errors';
import type { AuthClient } from '@/lib/api/workspace-client';

type FakeUser = User & { password: string };

export const getFakeSessionToken = (email: string) => `session-${email}`;
export const getFakeLinkToken = (email: string) => `link-${email.replace(/\W/g, '-')}`;

/**
 * An in-memory user table with fixed tokens. Pass `createAuthClient` to the app. An operation that
 * has no handler here fails, so that no test passes on an accidental reply.
 */
export class FakeAccounts {
  readonly users = new Map<string, FakeUser>();
  readonly sessionTokens = new Set<string>();
  readonly linkTokens = new Set<string>();
  readonly unregisteredDeviceTokens: string[] = [];
  isReachable = true;

  addUser(fields: Pick<FakeUser, 'email' | 'password'> & Partial<FakeUser>): FakeUser {
    const id = `00000000-0000-4000-9000-${String(this.users.size + 1).padStart(12, '0')}`;
    const user: FakeUser = { id, displayName: 'Mika', locale: 'en', theme: 'standard', ...fields };
    this.users.set(user.email, user);
    return user;
  }

  createAuthClient = ({ getToken }: ApiOptions): AuthClient =>
    deriveClient(accountApi, async ({ resource, name, endpoint }, request) => {
      if (!this.isReachable) throw new UnreachableError('fake accounts are unreachable');
      const handler = this.createHandlers(getToken?.() ?? '')[`${resource}.${name}`];
      if (!handler) throw new Error(`operation has no fake (operation=${resource}.${name})`);
      return handler(parseRequest(endpoint, request).body);
    });

  private createHandlers(sessionToken: string) {
    return {
      'accounts.register': (body) => {
        if (this.users.has(body.email))
          throw new DomainError('email_taken', 'email has an account');
        return this.createSession(this.addUser(body));
      },
      'accounts.login': ({ email, password }) => {
        const user = this.users.get(email);
        if (!user || user.password !== password) {
          throw new DomainError('invalid_credentials', 'email and password match no account');
        }
        return this.createSession(user);
      },
      'accounts.requestMagicLink': ({ email }) => void this.linkTokens.add(getFakeLinkToken(email)),
      'accounts.redeemMagicLink': ({ token }) => {
        const user = [...this.users.values()].find(
          ({ email }) => getFakeLinkToken(email) === token,
        );
        if (!user) throw new DomainError('link_invalid', 'token matches no link');
        if (!this.linkTokens.delete(token)) throw new DomainError('link_used', 'link was used');
        return { ...this.createSession(user), isPasswordCleared: false };
      },
      'accounts.logout': () => void this.sessionTokens.delete(sessionToken),
      'notifications.unregisterDevice': ({ token }) =>
        void this.unregisteredDeviceTokens.push(token),
      'accounts.get': () => toAccount(this.getSessionUser(sessionToken)),
      'accounts.update': (body) =>
        toAccount(Object.assign(this.getSessionUser(sessionToken), body)),
    };
  }

  private createSession(user: FakeUser) {
    const token = getFakeSessionToken(user.email);
    this.sessionTokens.add(token);
    return { token, user: toAccount(user) };
  }

  private getSessionUser(token: string): FakeUser {
    const user = [...this.users.values()].find(({ email }) => getFakeSessionToken(email) === token);
    if (user && this.sessionTokens.has(token)) return user;
    throw new DomainError('unauthenticated', 'session token is unknown');
  }
}

function toAccount({ id, email, displayName, locale, theme }: FakeUser) {
  return { id, email, displayName, locale, theme, hasPassword: true };
}
