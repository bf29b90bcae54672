import { hash, randomBytes } from 'node:crypto';

/** Derived from the name, so that an account keeps its id when the fake restarts. */
export function getAccountId(name: string): string {
  return String(parseInt(hash('sha256', name, 'hex').slice(0, 7), 16));
}

/**
 * Issues and checks tokens. A token names its account and expiry itself, so the credentials in a
 * development database still work after a restart has emptied this object.
 */
export class FakeAccounts {
  private readonly generationByName = new Map<string, number>();
  private readonly revokedTokens = new Set<string>();

  issueToken(name: string, kind = 'access', lifetimeMs?: number): string {
    const expiryTime = lifetimeMs === undefined ? 0 : Date.now() + lifetimeMs;
    const encodedName = Buffer.from(name).toString('base64url');
    return [
      kind,
      encodedName,
      this.getGeneration(name),
      expiryTime,
      randomBytes(8).toString('hex'),
    ].join('.');
  }

  /** Returns the account's name, or null unless `token` is a valid token of that kind. */
  findName(token: unknown, kind = 'access'): string | null {
    if (typeof token !== 'string' || this.revokedTokens.has(token)) return null;
    const [tokenKind, encodedName = '', generation, expiryTime] = token.split('.');
    const name = Buffer.from(encodedName, 'base64url').toString();
    const isCurrent = Number(generation) >= this.getGeneration(name);
    const isUnexpired = expiryTime === '0' || Number(expiryTime) > Date.now();
    return tokenKind === kind && isCurrent && isUnexpired ? name : null;
  }

  /** Like `findName`, for a token that works once. */
  consumeToken(token: unknown, kind: string): string | null {
    const name = this.findName(token, kind);
    this.revokeToken(token);
    return name;
  }

  revokeToken(token: unknown): void {
    this.revokedTokens.add(String(token));
  }

  /** Invalidates every token issued so far, as a password reset does. */
  revokeAccount(name: string): void {
    this.generationByName.set(name, this.getGeneration(name) + 1);
  }

  private getGeneration(name: string): number {
    return this.generationByName.get(name) ?? 0;
  }
}
