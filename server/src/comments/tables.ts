import type { Comment } from '@yonkoma/domain/comments/schemas';

export interface CommentTables {
  comments: Omit<Comment, 'authorName' | 'isFromGuest'> & {
    workspaceId: string;
    guestName: string | null;
    /** The guest review through which a guest wrote the comment. */
    guestReviewId: string | null;
  };
}
