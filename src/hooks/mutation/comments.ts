import type { Comment, CreateCommentInput } from '@yonkoma/domain/comments/schemas';

import { type CachedPages, updatePageItems } from '@/hooks/use-paged-query';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

export function useCreateCommentMutation(versionId: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: CreateCommentInput) =>
      client.comments.create({ params: { id: versionId }, body }),
    invalidates: ['comments', 'versions', 'campaigns', 'activity'],
  });
}

export function useResolveCommentMutation(commentId: string) {
  return useWorkspaceMutation({
    mutationFn: (client, resolved: boolean) =>
      client.comments.update({ params: { id: commentId }, body: { resolved } }),
    invalidates: ['comments'],
    optimisticUpdate: {
      queryKey: ['comments'],
      apply: (cached: CachedPages<Comment>, resolved) =>
        updatePageItems(cached, (comments) =>
          comments.map((comment) =>
            comment.id === commentId ? { ...comment, resolved } : comment,
          ),
        ),
    },
  });
}
