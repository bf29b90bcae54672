import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { useClients } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { usePendingLinksStore } from '@/contexts/pending-links';
import { useSessionStore } from '@/contexts/session';
import { useDeviceUnregistration } from '@/hooks/use-device-unregistration';
import { useOfflineStatus } from '@/hooks/use-offline-status';

import { useLinkOpener } from './link-opener';
import { navigationRef } from './navigation-ref';

/** Reads state and no event, because the outbox can be sent before the navigator is ready. */
function useConflictToast(): void {
  const { t } = useLingui();
  const { store } = useClients().offline;
  const sessionStore = useSessionStore();
  const linksStore = usePendingLinksStore();
  const conflictedVersion = useOfflineStatus((status) => status.conflictedVersion);
  useEffect(() => {
    if (!conflictedVersion) return;
    const { id, workspaceId } = conflictedVersion;
    function openHistory(): void {
      if (workspaceId === sessionStore.getState().workspaceId) {
        navigationRef.navigate('VersionHistory', { versionId: id });
      } else {
        linksStore.setState({ heldLink: { kind: 'version', id } });
      }
    }
    store.setState({ conflictedVersion: null });
    showToast(t`The server had a newer copy. Your text is in the history.`, {
      action: { label: t`View`, onPress: openHistory },
    });
  }, [conflictedVersion, store, sessionStore, linksStore, t]);
}

function useExpiredSessionRedirect(): void {
  const { t } = useLingui();
  const sessionStore = useSessionStore();
  useEffect(() => {
    if (!sessionStore.getState().isExpired) return;
    sessionStore.setState({ isExpired: false });
    showToast(t`Your session has ended. Sign in again.`);
    navigationRef.navigate('SignIn');
  }, [sessionStore, t]);
}

/** Mounted once the navigator is ready. */
export function SessionEffects() {
  const services = useDeviceServices();
  useEffect(() => services.hideSplashScreen(), [services]);
  useExpiredSessionRedirect();
  useDeviceUnregistration();
  useLinkOpener();
  useConflictToast();
  return null;
}
