import type { CreateCommentInput } from '@yonkoma/domain/comments/schemas';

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
  });
}
