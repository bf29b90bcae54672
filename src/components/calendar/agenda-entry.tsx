import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import { View } from 'react-native';

import { AssetImage } from '@/components/media/asset-image';
import {
  COMPACT_FONT_SCALE,
  DestinationIcon,
  Icon,
  mergeClasses,
  Screentone,
  StatusChip,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '@/components/ui';
import { STATUS_STYLES } from '@/constants/statuses';
import { joinFacts } from '@/i18n/join-facts';
import { STATUS_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';
import { TONES } from '@/theme/tokens';

import { useIsDragged } from './drag-context';
import { type EntryActions, useEntryPressProps } from './entry-actions';
import { PostThumbnail, useDestination } from './post-thumbnail';
import { usePhoneTime } from './use-phone-time';

interface AgendaEntryProps {
  entry: LocalEntry;
  actions: EntryActions;
}

function PhoneTime({ entry }: { entry: LocalEntry }) {
  const phoneTime = usePhoneTime(entry.startsAt);
  if (!phoneTime) return null;
  return (
    <Text variant="caption" color="textTertiary">
      {phoneTime}
    </Text>
  );
}

/** An entry's time, picture and names, as the start of a row. */
export function EntrySummary({ entry }: { entry: LocalEntry }) {
  const { formatLocalTime } = useDateFormat();
  const { description } = useDestination(entry.connectionId);
  return (
    <View className="flex-1 flex-row items-center gap-3" style={{ pointerEvents: 'none' }}>
      <Text variant="meta" weight="semibold" color="textSecondary" isTabular>
        {formatLocalTime(entry.time)}
      </Text>
      <PostThumbnail post={entry} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {entry.campaignName}
        </Text>
        <Text variant="meta" color="textTertiary" numberOfLines={1}>
          {description}
        </Text>
        <PhoneTime entry={entry} />
      </View>
    </View>
  );
}

export function AgendaRow({ entry, actions }: AgendaEntryProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const { icon, tone } = STATUS_STYLES[entry.status];
  const isDragged = useIsDragged(entry.id);
  return (
    <Touchable
      {...useEntryPressProps(entry, actions)}
      className={mergeClasses(
        'flex-row items-center gap-2 border-b border-border px-4 py-3',
        isDragged ? 'opacity-40' : 'opacity-100',
      )}
    >
      <EntrySummary entry={entry} />
      {isNarrowScreen ? (
        <Icon name={icon} size={18} color={TONES[tone].text} />
      ) : (
        <StatusChip status={entry.status} className="max-w-[40%]" />
      )}
    </Touchable>
  );
}

/** The manga agenda sets two panels in a row. */
export function AgendaPanel({ entry, actions }: AgendaEntryProps) {
  const { t } = useLingui();
  const { formatLocalTime } = useDateFormat();
  const { destination, name } = useDestination(entry.connectionId);
  const isDragged = useIsDragged(entry.id);
  return (
    <Touchable
      {...useEntryPressProps(entry, actions)}
      className={mergeClasses('w-1/2 px-1 pb-2', isDragged ? 'opacity-40' : 'opacity-100')}
    >
      <View className="grow border-[3px] border-text" style={{ pointerEvents: 'none' }}>
        <View className="h-20 justify-end overflow-hidden border-b-2 border-text">
          {entry.coverAssetId ? (
            <View className="absolute inset-0">
              <AssetImage assetId={entry.coverAssetId} />
            </View>
          ) : (
            <>
              <Screentone />
              <Text
                variant="caption"
                numberOfLines={2}
                maxFontSizeMultiplier={1}
                className="m-1.5 bg-background px-1"
              >
                {entry.excerpt}
              </Text>
            </>
          )}
          <View className="absolute start-1.5 top-1.5 border-2 border-text bg-background px-2">
            <Text variant="section" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatLocalTime(entry.time)}
            </Text>
          </View>
        </View>
        <View className="gap-0.5 px-2 py-1.5">
          <Text variant="label" numberOfLines={1}>
            {entry.campaignName}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <DestinationIcon destination={destination} size={16} />
            <Text
              variant="caption"
              color={entry.status === 'failed' ? 'danger' : 'textSecondary'}
              className="shrink"
            >
              {joinFacts([name, t(STATUS_LABELS[entry.status])])}
            </Text>
          </View>
          <PhoneTime entry={entry} />
        </View>
      </View>
    </Touchable>
  );
}
