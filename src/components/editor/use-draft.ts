import { useQueryClient } from '@tanstack/react-query';
import { getTitledText } from '@yonkoma/domain/versions/content';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useRecoverableText } from '@/contexts/recoverable-text';
import { useSaveVersion, VERSION_RESOURCES } from '@/hooks/mutation/versions';
import { getErrorMessage } from '@/i18n/errors';
import { createDraftStore, type Draft } from '@/lib/editor/draft-store';
import { invalidateResources } from '@/lib/query-client';

/** The draft of `version` for the life of the editor. It is saved when the editor or the app closes. */
export function useDraft(version: Version): Draft {
  const { clock } = useDeviceServices();
  const queryClient = useQueryClient();
  const saveEdit = useSaveVersion(version.id);
  const [draft] = useState(() => createDraftStore({ version, clock, saveEdit }));

  useEffect(() => draft.receive(version), [draft, version]);
  useRecoverableText(useCallback(() => getTitledText(draft.store.getState().content), [draft]));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void draft.flushImmediately();
    });
    return () => subscription.remove();
  }, [draft]);

  // Lists are refetched here and not after each save, which would be every second while typing.
  useEffect(() => {
    const initialContent = draft.store.getState().content;
    return () => {
      const hadError = draft.store.getState().saveError !== null;
      void draft.flushImmediately().then((isSaved) => {
        const { content, saveError } = draft.store.getState();
        if (!isSaved && !hadError) showToast(getErrorMessage(saveError), { tone: 'danger' });
        if (content !== initialContent) invalidateResources(queryClient, VERSION_RESOURCES);
      });
    };
  }, [draft, queryClient]);

  return draft;
}
