import { useLingui } from '@lingui/react/macro';

import { UnsentEditRow } from '@/components/offline/unsent-edit-row';
import { EmptyState, Header, Note, Screen, ScrollArea, SectionHeader } from '@/components/ui';
import { useClients } from '@/contexts/clients';
import { useOfflineStatus } from '@/hooks/use-offline-status';
import { isPending, type OutboxEntry } from '@/lib/offline/outbox-entry';

function EntryGroup({
  title,
  note,
  entries,
}: {
  title: string;
  note: string;
  entries: OutboxEntry[];
}) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={entries.length} />
      {entries.map((entry) => (
        <UnsentEditRow key={entry.sequence} entry={entry} />
      ))}
      <Note text={note} />
    </>
  );
}

export function UnsentEditsScreen() {
  const { t } = useLingui();
  const { synchronize } = useClients().offline;
  const entries = useOfflineStatus((status) => status.entries);
  return (
    <Screen>
      <Header title={t`Unsent edits`} />
      <ScrollArea onRefresh={synchronize}>
        <EntryGroup
          title={t`Not saved`}
          note={t`Your text stays here until you discard it.`}
          entries={entries.filter((entry) => !isPending(entry))}
        />
        <EntryGroup
          title={t`Waiting to send`}
          note={t`These are sent as soon as you’re back online.`}
          entries={entries.filter(isPending)}
        />
        {entries.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t`Everything is saved`}
            message={t`Edits you make offline wait here.`}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
