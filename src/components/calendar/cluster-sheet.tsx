import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';

import {
  Button,
  List,
  ListItem,
  Sheet,
  type SheetProps,
  StatusChip,
  Touchable,
} from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

import { EntrySummary } from './agenda-entry';
import { type EntryActions, useEntryLabel } from './entry-actions';

/** Above this, the rows scroll in a virtualized list. */
const MAX_STATIC_ROW_COUNT = 8;

function ClusterRow({
  entry,
  actions,
  onClose,
}: {
  entry: LocalEntry;
  actions: EntryActions;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const runAction = (action: (entry: LocalEntry) => void) => () => {
    onClose();
    action(entry);
  };
  return (
    <ListItem className="flex-row items-center gap-2">
      <Touchable
        accessibilityLabel={useEntryLabel(entry)}
        onPress={runAction(actions.open)}
        className="flex-1 flex-row"
      >
        <EntrySummary entry={entry} />
      </Touchable>
      {actions.canMove(entry) ? (
        <Button
          label={t({ message: 'Move to', comment: 'Opens a choice of date and time.' })}
          variant="outline"
          size="small"
          className="max-w-[35%]"
          onPress={runAction(actions.chooseTime)}
        />
      ) : (
        <StatusChip status={entry.status} className="max-w-[35%]" />
      )}
    </ListItem>
  );
}

interface ClusterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  entries: LocalEntry[];
  actions: EntryActions;
}

/** The posts of a crowded hour. */
export function ClusterSheet({ entries, actions, ...sheetProps }: ClusterSheetProps) {
  const { formatLocalDate } = useDateFormat();
  const isLong = entries.length > MAX_STATIC_ROW_COUNT;
  const renderRow = (entry: LocalEntry) => (
    <ClusterRow key={entry.id} entry={entry} actions={actions} onClose={sheetProps.onClose} />
  );
  return (
    <Sheet
      title={entries[0] ? formatLocalDate(entries[0].date, 'long') : ''}
      isFullHeight={isLong}
      {...sheetProps}
    >
      {isLong ? (
        <List items={entries} getKey={({ id }) => id} renderItem={renderRow} />
      ) : (
        entries.map(renderRow)
      )}
    </Sheet>
  );
}
