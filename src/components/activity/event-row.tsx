import { useNavigation } from '@react-navigation/native';
import { isUnhandledFailure } from '@yonkoma/domain/activity/lifecycle';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import { View } from 'react-native';

import { ButtonGroup } from '@/components/queue/button-group';
import { IconCircle, ListItem, Text, Touchable } from '@/components/ui';

import { FlagBadge } from './flag-badge';
import { useEventDescription } from './use-event-description';
import { useFailureButtons } from './use-failure-buttons';

function FailureActions({ event }: { event: ActivityItem }) {
  const buttons = useFailureButtons(event);
  if (buttons.length === 0 && event.deleteAfter === null) return null;
  return (
    <View className="gap-2 ps-12 pt-2">
      {event.deleteAfter !== null && <FlagBadge deleteAfter={event.deleteAfter} />}
      <ButtonGroup buttons={buttons} />
    </View>
  );
}

export function EventRow({ event, timeText }: { event: ActivityItem; timeText: string }) {
  const navigation = useNavigation();
  const { icon, tone, title, summary } = useEventDescription(event);
  return (
    <ListItem className="py-3" testID="event-row">
      <Touchable
        accessibilityLabel={[title, summary, timeText].filter(Boolean).join(', ')}
        hitSlop={{ top: 12, bottom: 8 }}
        className="flex-row gap-3"
        onPress={() => navigation.navigate('ActivityEvent', { eventId: event.id })}
      >
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1 justify-center">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="rowTitle" className="shrink grow">
              {title}
            </Text>
            <Text variant="meta" color="textTertiary" isTabular>
              {timeText}
            </Text>
          </View>
          {summary !== '' && (
            <Text variant="meta" color="textSecondary" numberOfLines={3}>
              {summary}
            </Text>
          )}
        </View>
      </Touchable>
      {isUnhandledFailure(event) && <FailureActions event={event} />}
    </ListItem>
  );
}
