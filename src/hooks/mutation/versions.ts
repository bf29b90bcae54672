import { useQueryClient } from '@tanstack/react-query';
import { type ErrorCode, hasErrorCode } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type {
  CreateVersionInput,
  DecisionInput,
  VersionEdit,
} from '@yonkoma/domain/versions/inputs';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { useCallback } from 'react';

import { useWorkspaceClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { getVersionQueryKey } from '@/hooks/query/versions';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';
import type { ResourceName, WorkspaceClient } from '@/lib/api/workspace-client';

/** The resources whose replies show a version's status or content. */
export const VERSION_RESOURCES: ResourceName[] = [
  'versions',
  'campaigns',
  'jobs',
  'calendar',
  'slots',
  'assets',
  'activity',
];

/** The refusals that mean that someone else edited, decided or deleted the version. */
const CHANGED_VERSION_CODES: ErrorCode[] = ['stale_revision', 'invalid_status', 'not_found'];

type VersionRevision = Pick<Version, 'id' | 'revision'>;

function useTransitionMutation<Input>(
  mutationFn: (client: WorkspaceClient, input: Input) => Promise<Version>,
) {
  const queryClient = useQueryClient();
  return useWorkspaceMutation({
    mutationFn,
    invalidates: VERSION_RESOURCES,
    onSuccess: (version) => queryClient.setQueryData(getVersionQueryKey(version.id), version),
  });
}

/** Adds one version per input, in order. The inputs' ids make a second try harmless. */
export function useCreateVersionsMutation() {
  return useWorkspaceMutation({
    async mutationFn(
      client,
      { campaignId, inputs }: { campaignId: string; inputs: CreateVersionInput[] },
    ) {
      const versions: Version[] = [];
      for (const body of inputs) {
        versions.push(await client.versions.create({ params: { id: campaignId }, body }));
      }
      return versions;
    },
    invalidates: VERSION_RESOURCES,
  });
}

/** A plain function and no mutation, so that autosave's progress re-renders nothing. */
export function useSaveVersion(id: string) {
  const client = useWorkspaceClient();
  const queryClient = useQueryClient();
  return useCallback(
    async (body: VersionEdit) => {
      const result = await client.versions.update({ params: { id }, body });
      const queryKey = getVersionQueryKey(id);
      // A fetch that began before the save would bring the old content back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, result.version);
      return result;
    },
    [client, queryClient, id],
  );
}

/** A single change outside autosave: the planned time, or restored content. */
export function useUpdateVersionMutation({ id, revision }: VersionRevision) {
  const { clock } = useDeviceServices();
  return useWorkspaceMutation({
    mutationFn: (client, changes: Omit<VersionEdit, 'baseRevision' | 'updatedAt'>) =>
      client.versions.update({
        params: { id },
        body: { ...changes, baseRevision: revision, updatedAt: clock.now() },
      }),
    invalidates: VERSION_RESOURCES,
  });
}

export function useSubmitVersionMutation() {
  return useTransitionMutation((client, id: string) => client.versions.submit({ params: { id } }));
}

export function useDecideVersionMutation() {
  return useTransitionMutation((client, { id, ...body }: DecisionInput & { id: string }) =>
    client.versions.decide({ params: { id }, body }),
  );
}

/** Approves each version at the given revision. One that has changed does not stop the rest. */
export function useApproveVersionsMutation() {
  return useWorkspaceMutation({
    async mutationFn(client, versions: VersionRevision[]) {
      let approvedCount = 0;
      for (const { id, revision } of versions) {
        try {
          await client.versions.decide({
            params: { id },
            body: { decision: 'approved', revision },
          });
          approvedCount += 1;
        } catch (error) {
          if (!CHANGED_VERSION_CODES.some((code) => hasErrorCode(error, code))) throw error;
        }
      }
      return { approvedCount, refusedCount: versions.length - approvedCount };
    },
    invalidates: VERSION_RESOURCES,
  });
}

export function useScheduleVersionMutation() {
  return useTransitionMutation(
    (client, { id, scheduledAt }: { id: string; scheduledAt: Instant }) =>
      client.versions.schedule({ params: { id }, body: { scheduledAt } }),
  );
}

export function useUnscheduleVersionMutation() {
  return useTransitionMutation((client, id: string) =>
    client.versions.unschedule({ params: { id } }),
  );
}

export function useDeleteVersionMutation(onDeleted: () => void) {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.versions.delete({ params: { id } }),
    invalidates: [...VERSION_RESOURCES, 'results'],
    onSuccess: onDeleted,
  });
}
