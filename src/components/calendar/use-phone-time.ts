import { useLingui } from '@lingui/react/macro';
import type { Instant } from '@yonkoma/domain/common/instants';
import { toWallClock } from '@yonkoma/domain/time/time-zone';

import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';
import { useDateFormat } from '@/i18n/use-date-format';

/** Returns "01:30 on your phone", or undefined when the phone shows the workspace's time. */
export function usePhoneTime(instant: Instant | undefined): string | undefined {
  const { t } = useLingui();
  const { timeZone } = useWorkspace();
  const phoneFormat = useDateFormat(useDeviceServices().getTimeZone());
  if (!instant || phoneFormat.timeZone === timeZone) return undefined;
  const workspaceClock = toWallClock(instant, timeZone);
  const phoneClock = toWallClock(instant, phoneFormat.timeZone);
  const isSameDay = phoneClock.date === workspaceClock.date;
  if (isSameDay && phoneClock.time === workspaceClock.time) return undefined;
  const time = isSameDay ? phoneFormat.formatTime(instant) : phoneFormat.formatDateTime(instant);
  return t`${time} on your phone`;
}
