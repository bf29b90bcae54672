// Each function also builds its route's pattern when it is given `:parameter` names.

export function getGuestPagePath(token: string): string {
  return `/review/${token}`;
}

export function getGuestMediaPath(token: string, assetId: string, variant: string): string {
  return `${getGuestPagePath(token)}/media/${assetId}/${variant}`;
}
