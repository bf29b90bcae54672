import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getDominantStatus, type LocalEntry } from '@yonkoma/domain/calendar/entries';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { DestinationIcon, Icon, mergeClasses, Touchable } from '@/components/ui';
import { STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';

import { DayNumber } from './day-number';
import { useDragContext } from './drag-context';
import { type EntryActions, LONG_PRESS_DELAY_MS } from './entry-actions';
import { MangaDay } from './manga-day';
import { useDestination } from './post-thumbnail';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 24;

export interface DayProps {
  date: LocalDate;
  today: LocalDate;
  entries: LocalEntry[];
  isSelected: boolean;
}

function StackedThumbnail({ entry, index }: { entry: LocalEntry; index: number }) {
  const { destination } = useDestination(entry.connectionId);
  return (
    <View
      className={mergeClasses('rounded-lg bg-background p-px', index > 0 && '-ms-[17px]')}
      style={{ zIndex: MAX_THUMBNAIL_COUNT - index }}
    >
      {entry.coverAssetId ? (
        <AssetThumbnail assetId={entry.coverAssetId} size={THUMBNAIL_SIZE} />
      ) : (
        <DestinationIcon destination={destination} size={THUMBNAIL_SIZE} />
      )}
    </View>
  );
}

function StandardDay({ date, today, entries, isSelected }: DayProps) {
  const status = getDominantStatus(entries);
  return (
    <View
      className={mergeClasses(
        'my-0.5 flex-1 items-center gap-0.5 rounded-lg border-[1.5px] pt-px',
        isSelected ? 'border-accent-text bg-accent-surface' : 'border-transparent',
      )}
    >
      <View>
        <DayNumber date={date} today={today} isSelected={isSelected} />
        <View className="absolute -end-[15px] bottom-0 top-0 w-3.5 justify-center">
          {status === 'failed' && <Icon name="alert-circle" size={14} color="dangerFill" />}
          {status === 'published' && <Icon name="checkmark-done" size={13} color="stageResults" />}
        </View>
      </View>
      <View className="flex-row" style={{ pointerEvents: 'none' }}>
        {entries.slice(0, MAX_THUMBNAIL_COUNT).map((entry, index) => (
          <StackedThumbnail key={entry.id} entry={entry} index={index} />
        ))}
      </View>
    </View>
  );
}

interface DayCellProps extends DayProps {
  onSelect: (date: LocalDate) => void;
  canMove: EntryActions['canMove'];
}

/** A long press drags the day's post when only one of them can be moved. */
export function DayCell({ onSelect, canMove, ...day }: DayCellProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatLocalDate } = useDateFormat();
  const { startDrag } = useDragContext();
  const postCount = day.entries.length;
  const status = getDominantStatus(day.entries);
  const [movableEntry, ...otherMovableEntries] = day.entries.filter(canMove);
  const label = [
    formatLocalDate(day.date, 'long'),
    status && plural(postCount, { one: '# post', other: '# posts' }),
    status && t(STATUS_LABELS[status]),
  ];
  return (
    <Touchable
      testID={`day-${day.date}`}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      aria-selected={day.isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect(day.date);
      }}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={
        movableEntry && otherMovableEntries.length === 0 ? () => startDrag(movableEntry) : undefined
      }
      className="flex-1"
    >
      {isManga ? <MangaDay {...day} /> : <StandardDay {...day} />}
    </Touchable>
  );
}
