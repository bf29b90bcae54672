export type OutboundFetch = (url: string | URL, init?: RequestInit) => Promise<Response>;

export function createOutboundFetch(_allowedHosts: string[]): OutboundFetch {
  return () => Promise.reject(new Error('SKELETON'));
}
