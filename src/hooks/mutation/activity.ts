import { useWorkspaceMutation } from '../use-workspace-mutation';

export function useHandleFailureMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.activity.handle({ params: { id } }),
    invalidates: ['activity'],
  });
}
