const URL_PATTERN = /^https?:\/*(?:[^/?#]*@)?(?:www\.)?([^/?#]*)([^?#]*)/i;

/** The host as people name a site, without `www.`. */
export function getLinkHost(url: string): string {
  return URL_PATTERN.exec(url)?.[1] ?? url;
}

export function getLinkPath(url: string): string {
  return URL_PATTERN.exec(url)?.[2] ?? '';
}
