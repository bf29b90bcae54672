import { idInputSchema } from '@yonkoma/domain/common/schemas';

export type ContentLink = { kind: 'activity' | 'version'; id: string };
export type InviteLink = { kind: 'invite'; token: string };
export type SignInLink = { kind: 'magic-link' | 'reset-password'; token: string };
export type MalformedLink = { kind: 'malformed' };
export type AppLink = ContentLink | InviteLink | SignInLink | MalformedLink;

/** The app's scheme, or the server's landing page when the phone opens it as an app link. */
const LINK_PATTERN = /^(?:yonkoma:\/\/|https?:\/\/[^/?#]+\/open\/)([^?#]*)/i;
const TOKEN_PATTERN = /^[\w-]{1,200}$/;

/** Returns null for a URL that only launches the app. */
export function parseLink(url: string): AppLink | null {
  const [kind, value = '', ...rest] = LINK_PATTERN.exec(url)?.[1]?.split('/').filter(Boolean) ?? [];
  if (kind === undefined) return null;
  if (rest.length > 0) return { kind: 'malformed' };
  switch (kind) {
    case 'activity':
    case 'version': {
      const id = idInputSchema.safeParse(value).data;
      return id ? { kind, id } : { kind: 'malformed' };
    }
    case 'invite':
    case 'magic-link':
    case 'reset-password':
      return TOKEN_PATTERN.test(value) ? { kind, token: value } : { kind: 'malformed' };
    default:
      return { kind: 'malformed' };
  }
}
