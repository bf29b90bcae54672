/** Who receives a LINE connection's posts: a group, or else all friends of the channel's account. */
export interface LineTarget {
  channelId: string;
  groupId: string | null;
}

/** The connection's `externalId`. */
export function formatLineTarget({ channelId, groupId }: LineTarget): string {
  return groupId ? `${channelId}/${groupId}` : channelId;
}

export function parseLineTarget(externalId: string): LineTarget {
  const [channelId = '', groupId = null] = externalId.split('/');
  return { channelId, groupId };
}
