import { plural } from '@lingui/core/macro';
import { clusterEntries, type EntryCluster } from '@yonkoma/domain/calendar/clusters';
import { getDominantStatus, type LocalEntry } from '@yonkoma/domain/calendar/entries';
import { type LocalDate, MINUTES_PER_HOUR, toMinuteOfDay } from '@yonkoma/domain/time/local-date';
import type { WallClock } from '@yonkoma/domain/time/time-zone';
import { View } from 'react-native';

import { mergeClasses, Screentone, Touchable } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

import { useIsDragged } from './drag-context';
import { type EntryActions, useEntryPressProps } from './entry-actions';
import { EntryTile } from './entry-tile';
import { DAY_HEIGHT, getMinuteOffset } from './week-metrics';

interface ClusterProps {
  actions: EntryActions;
  onOpenCluster: (entries: LocalEntry[]) => void;
}

/** A crowded hour shows the entry that a long press drags, and a tap lists them all. */
function ClusterTile({
  cluster: { minuteOfDay, entries },
  actions,
  onOpenCluster,
}: ClusterProps & { cluster: EntryCluster }) {
  const { formatDateTime } = useDateFormat();
  const frontEntry = entries.find(actions.canMove) ?? entries[0];
  const pressProps = useEntryPressProps(frontEntry, actions);
  const isDragged = useIsDragged(frontEntry.id);
  const postCount = entries.length;
  const clusterProps = postCount > 1 && {
    accessibilityLabel: [
      formatDateTime(entries[0].startsAt),
      plural(postCount, { one: '# post', other: '# posts' }),
    ].join(', '),
    accessibilityActions: [],
    onPress: () => onOpenCluster(entries),
  };
  return (
    <Touchable
      {...pressProps}
      {...clusterProps}
      hitSlop={{ left: 2, right: 2 }}
      className="absolute inset-x-0.5"
      style={{ top: getMinuteOffset(minuteOfDay) + 1 }}
    >
      <View className={isDragged ? 'opacity-30' : undefined}>
        <EntryTile
          entry={frontEntry}
          status={getDominantStatus(entries)}
          otherCount={postCount - 1}
        />
      </View>
      {isDragged && (
        <View className="absolute inset-0 rounded-md border-[1.5px] border-dashed border-border-strong" />
      )}
    </Touchable>
  );
}

interface DayColumnProps extends ClusterProps {
  date: LocalDate;
  now: WallClock;
  entries: LocalEntry[];
}

export function DayColumn({ date, now, entries, ...clusterProps }: DayColumnProps) {
  const { colors, isManga } = useTheme();
  const isToday = date === now.date;
  const nowOffset = getMinuteOffset(toMinuteOfDay(now.time));
  return (
    <View
      testID={`column-${date}`}
      className="flex-1"
      style={{ borderStartWidth: 1, borderColor: colors.border }}
    >
      {date <= now.date && (
        <View
          className="absolute inset-x-0 top-0 opacity-50"
          style={{ height: isToday ? nowOffset : DAY_HEIGHT }}
        >
          <Screentone texture={isManga ? 'fine' : 'hatch'} color="border" />
        </View>
      )}
      {isToday && (
        <View
          className={mergeClasses('absolute inset-x-0 h-0.5', isManga ? 'bg-accent' : 'bg-text')}
          style={{ top: nowOffset - 1 }}
        >
          <View
            className={mergeClasses(
              'absolute -start-1 -top-[3px] size-2 rounded-full',
              isManga ? 'bg-accent' : 'bg-text',
            )}
          />
        </View>
      )}
      {clusterEntries(entries, MINUTES_PER_HOUR).map((cluster) => (
        <ClusterTile key={cluster.entries[0].id} cluster={cluster} {...clusterProps} />
      ))}
    </View>
  );
}
