import { getVersionActions, type VersionActions } from '@yonkoma/domain/versions/actions';
import type { Version } from '@yonkoma/domain/versions/schemas';

import { useActor } from '@/contexts/workspace';
import { useVersionJobQuery } from '@/hooks/query/jobs';

export function useVersionActions(version: Version): VersionActions {
  const job = useVersionJobQuery(version.id).data ?? null;
  return getVersionActions(version, job, useActor());
}
