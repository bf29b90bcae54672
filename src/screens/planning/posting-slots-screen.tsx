import { useLingui } from '@lingui/react/macro';
import type { Slot } from '@yonkoma/domain/slots/schemas';
import { DAYS_PER_WEEK, getWeekStart, listDates } from '@yonkoma/domain/time/local-date';
import { formatUtcOffset, getTimeZoneCity, toWallClock } from '@yonkoma/domain/time/time-zone';

import { AddSlotSheet } from '@/components/schedule/add-slot-sheet';
import { WeeklySlots } from '@/components/schedule/weekly-slots';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  Note,
  QueryBoundary,
  Screen,
  ScrollArea,
  Section,
  showToast,
  useSheet,
} from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { usePermission, useWorkspace } from '@/contexts/workspace';
import { useUpdateSlotsMutation } from '@/hooks/mutation/slots';
import { useConnection } from '@/hooks/query/connections';
import { useSlotsQuery } from '@/hooks/query/slots';
import { useNow } from '@/hooks/use-now';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { ScreenProps } from '@/navigation/param-lists';

export function PostingSlotsScreen({ route }: ScreenProps<'PostingSlots'>) {
  const { connectionId } = route.params;
  const { t } = useLingui();
  const now = useNow();
  const { timeZone } = useWorkspace();
  const canManage = usePermission('manage');
  const offlineReason = useOfflineReason();
  const addSheet = useSheet();
  const slotsQuery = useSlotsQuery(connectionId);
  const { mutate: updateSlots, isPending } = useUpdateSlotsMutation(connectionId);
  const slots = slotsQuery.data?.slots ?? [];
  const firstWeekday = useDeviceServices().getFirstWeekday();
  const weekDates = listDates(
    getWeekStart(toWallClock(now, timeZone).date, firstWeekday),
    DAYS_PER_WEEK,
  );
  const explanation = t`Weekly times that are offered first when you schedule a post.`;

  function removeSlot(removedSlot: Slot): void {
    const undoAction = {
      label: t`Undo`,
      onPress: () => updateSlots((storedSlots) => [...storedSlots, removedSlot]),
    };
    updateSlots(
      (storedSlots) =>
        storedSlots.filter(
          ({ weekday, time }) => weekday !== removedSlot.weekday || time !== removedSlot.time,
        ),
      { onSuccess: () => showToast(t`Time removed`, { action: undoAction }) },
    );
  }

  return (
    <Screen>
      <Header title={t`Posting slots`} subtitle={useConnection(connectionId)?.displayName} />
      <ScrollArea onRefresh={slotsQuery.refetch}>
        <QueryBoundary query={slotsQuery}>
          {() =>
            slots.length === 0 ? (
              <EmptyState
                icon="time-outline"
                title={t`No posting slots yet`}
                message={explanation}
              />
            ) : (
              <>
                <Section
                  title={t`Every week`}
                  detail={`${getTimeZoneCity(timeZone)}, ${formatUtcOffset(now, timeZone)}`}
                >
                  <WeeklySlots
                    weekDates={weekDates}
                    slots={slots}
                    isDisabled={isPending || offlineReason !== undefined}
                    onRemove={canManage ? removeSlot : undefined}
                  />
                </Section>
                <Note text={explanation} />
              </>
            )
          }
        </QueryBoundary>
      </ScrollArea>
      {canManage && slotsQuery.data && (
        <Footer note={offlineReason}>
          <Button
            label={t`Add a time`}
            icon="add"
            isDisabled={offlineReason !== undefined}
            onPress={addSheet.open}
          />
        </Footer>
      )}
      <AddSlotSheet
        weekDates={weekDates}
        isSaving={isPending}
        onAdd={(newSlots) =>
          updateSlots((storedSlots) => [...storedSlots, ...newSlots], { onSuccess: addSheet.close })
        }
        {...addSheet.sheetProps}
      />
    </Screen>
  );
}
