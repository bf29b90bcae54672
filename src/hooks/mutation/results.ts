import type { Metrics } from '@yonkoma/domain/versions/schemas';

import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

export function useSetMetricsMutation(versionId: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: Metrics) =>
      client.results.setMetrics({ params: { id: versionId }, body }),
    invalidates: ['results', 'versions'],
  });
}
