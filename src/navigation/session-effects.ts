import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { useClients } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { usePendingLinksStore } from '@/contexts/pending-links';
import { useSessionStore } from '@/contexts/session';

import { useLinkOpener } from './link-opener';
import { navigationRef } from './navigation-ref';

function useConflictToast(): void {
  const { t } = useLingui();
  const { offline } = useClients();
  const sessionStore = useSessionStore();
  const linksStore = usePendingLinksStore();
  useEffect(
    () =>
      offline.subscribe((event) => {
        if (event.type !== 'conflict') return;
        const { id, workspaceId } = event.version;
        const openHistory = () => {
          if (workspaceId === sessionStore.getState().workspaceId) {
            navigationRef.navigate('VersionHistory', { versionId: id });
          } else linksStore.setState({ heldLink: { kind: 'version', id } });
        };
        showToast(t`The server had a newer copy. Your text is in the history.`, {
          action: { label: t`View`, onPress: openHistory },
        });
      }),
    [offline, sessionStore, linksStore, t],
  );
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
  useLinkOpener();
  useConflictToast();
  return null;
}
