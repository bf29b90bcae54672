import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation, useRoute } from '@react-navigation/native';

import { Banner } from '@/components/ui';
import { useClients } from '@/contexts/clients';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOfflineStatus } from '@/hooks/use-offline-status';
import { useDateFormat } from '@/i18n/use-date-format';
import { isPending } from '@/lib/offline/outbox-entry';

/** Null on the Unsent edits screen itself. */
function useOpenUnsentEdits(): (() => void) | null {
  const navigation = useNavigation();
  return useRoute().name === 'UnsentEdits' ? null : () => navigation.navigate('UnsentEdits');
}

function OfflineBanner() {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormat();
  const openUnsentEdits = useOpenUnsentEdits();
  const lastSyncedAt = useOfflineStatus((status) => status.lastSyncedAt);
  const unsentCount = useOfflineStatus(({ entries }) => entries.filter(isPending).length);
  const time = lastSyncedAt && formatTimestamp(lastSyncedAt);
  const label = plural(unsentCount, { one: '# unsent', other: '# unsent' });
  return (
    <Banner
      tone="inverted"
      icon="cloud-offline-outline"
      title={t`Offline`}
      message={time ? t`Last synced: ${time}` : undefined}
      action={unsentCount > 0 && openUnsentEdits ? { label, onPress: openUnsentEdits } : undefined}
    />
  );
}

function RejectedEditsBanner() {
  const { t } = useLingui();
  const openUnsentEdits = useOpenUnsentEdits();
  const editCount = useOfflineStatus(
    ({ entries }) => entries.filter((entry) => !isPending(entry)).length,
  );
  if (editCount === 0 || !openUnsentEdits) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={plural(editCount, {
        one: '# edit couldn’t be saved.',
        other: '# edits couldn’t be saved.',
      })}
      action={{ label: t({ message: 'View', comment: 'Verb.' }), onPress: openUnsentEdits }}
    />
  );
}

function StorageBanner() {
  const { t } = useLingui();
  const { store } = useClients().offline;
  const isStorageFull = useOfflineStatus((status) => status.isStorageFull);
  const hasUnreadableRecords = useOfflineStatus((status) => status.unreadableRecordCount > 0);
  if (hasUnreadableRecords) {
    return (
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t`Some data on this phone can’t be read. The rest is intact.`}
        action={{ label: t`Close`, onPress: () => store.setState({ unreadableRecordCount: 0 }) }}
      />
    );
  }
  if (!isStorageFull) return null;
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      message={t`Storage is full. Free some up to work offline.`}
    />
  );
}

/** What every screen says about the connection and the phone's storage, below its header. */
export function ConnectionBanners() {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineBanner />}
      <RejectedEditsBanner />
      <StorageBanner />
    </>
  );
}
