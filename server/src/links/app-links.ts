export const APP_LINK_KINDS = [
  'activity',
  'version',
  'invite',
  'magic-link',
  'reset-password',
] as const;
export type AppLinkKind = (typeof APP_LINK_KINDS)[number];

export const LANDING_PATH = '/open';
const APP_LINK_PREFIX = 'yonkoma://';

/** `value` is the id or token of the link's target. */
export function createAppLink(kind: AppLinkKind, value: string): string {
  return `${APP_LINK_PREFIX}${kind}/${value}`;
}

/** Turns an app link into the URL of the page that opens it. A web URL is returned unchanged. */
export function toWebUrl(link: string, publicUrl: string): string {
  return link.startsWith(APP_LINK_PREFIX)
    ? `${publicUrl}${LANDING_PATH}/${link.slice(APP_LINK_PREFIX.length)}`
    : link;
}
