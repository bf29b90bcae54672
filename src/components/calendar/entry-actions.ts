import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';

import type { TouchableProps } from '@/components/ui/touchable';
import { STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';

import { useDragContext } from './drag-context';
import { useDestination } from './post-thumbnail';

export const LONG_PRESS_DELAY_MS = 300;

/** What the screen lets a user do with an entry. */
export interface EntryActions {
  open: (entry: LocalEntry) => void;
  canMove: (entry: LocalEntry) => boolean;
  /** Opens the Schedule sheet: the way to move an entry without dragging. */
  chooseTime: (entry: LocalEntry) => void;
}

export function useEntryLabel(entry: LocalEntry): string {
  const { t } = useLingui();
  const { formatDateTime } = useDateFormat();
  const { name } = useDestination(entry.connectionId);
  return [
    entry.campaignName,
    name,
    formatDateTime(entry.startsAt),
    t(STATUS_LABELS[entry.status]),
  ].join(', ');
}

/** The props of a Touchable that opens `entry` and, where allowed, drags or moves it. */
export function useEntryPressProps(entry: LocalEntry, actions: EntryActions): TouchableProps {
  const { t } = useLingui();
  const { startDrag } = useDragContext();
  const pressProps = {
    accessibilityLabel: useEntryLabel(entry),
    onPress: () => actions.open(entry),
  };
  if (!actions.canMove(entry)) return pressProps;
  return {
    ...pressProps,
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: () => startDrag(entry),
    accessibilityActions: [
      {
        name: 'move',
        label: t({ message: 'Move to', comment: 'Opens a choice of date and time.' }),
      },
    ],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'move') actions.chooseTime(entry);
    },
  };
}
