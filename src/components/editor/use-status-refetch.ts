import { useQueryClient } from '@tanstack/react-query';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import { useEffect, useRef } from 'react';

import { VERSION_RESOURCES } from '@/hooks/mutation/versions';
import { invalidateResources } from '@/lib/query-client';

/** Refetches the job and the decisions when an autosave, a teammate or the worker changes the status. */
export function useStatusRefetch(status: VersionStatus): void {
  const queryClient = useQueryClient();
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current !== status) invalidateResources(queryClient, VERSION_RESOURCES);
    previousStatusRef.current = status;
  }, [queryClient, status]);
}
