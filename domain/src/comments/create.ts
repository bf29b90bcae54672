import type { NewActivityEvent } from '../activity/schemas';
import type { Version } from '../versions/schemas';
import { createVersionEvent } from '../versions/transition';
import type { Comment } from './schemas';

export function createCommentEvent(
  comment: Pick<Comment, 'id' | 'authorId' | 'mentionedUserIds' | 'createdAt'> & {
    guestName?: string | null;
  },
  version: Version,
): NewActivityEvent {
  return createVersionEvent('comment_added', version, comment.authorId, comment.createdAt, {
    commentId: comment.id,
    mentionedUserIds: comment.mentionedUserIds.join(','),
    ...(comment.guestName && { guestName: comment.guestName }),
  });
}
