import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import { toInstant, type WallClock } from '@yonkoma/domain/time/time-zone';
import { isSchedulableTime } from '@yonkoma/domain/versions/schedule';

import { showToast } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useMoveEntryMutation } from '@/hooks/mutation/calendar';
import { useDateFormat } from '@/i18n/use-date-format';
import { playHaptic } from '@/theme/haptics';

/** Returns the handler of a drop: it moves the entry and offers Undo, or says why it cannot. */
export function useEntryDrop(): (entry: LocalEntry, wallClock: WallClock) => void {
  const { t } = useLingui();
  const { clock } = useDeviceServices();
  const { formatDateTime, timeZone } = useDateFormat();
  const { mutate: moveEntry } = useMoveEntryMutation();

  return (entry, wallClock) => {
    if (wallClock.date === entry.date && wallClock.time === entry.time) return;
    const scheduledAt = toInstant(wallClock, timeZone);
    if (!isSchedulableTime(scheduledAt, clock.now())) {
      playHaptic('error');
      showToast(t`Choose a time at least 5 minutes from now.`, { tone: 'danger' });
      return;
    }
    const time = formatDateTime(scheduledAt);
    const undoMove = () => moveEntry({ id: entry.id, scheduledAt: entry.startsAt });
    moveEntry(
      { id: entry.id, scheduledAt },
      {
        onSuccess: () => {
          playHaptic('success');
          showToast(t`Moved to ${time}`, { action: { label: t`Undo`, onPress: undoMove } });
        },
        onError: () => playHaptic('error'),
      },
    );
  };
}
