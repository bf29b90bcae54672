import { useLingui } from '@lingui/react/macro';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDaysBetween,
  listDates,
  type LocalDate,
} from '@yonkoma/domain/time/local-date';
import {
  formatUtcOffset,
  getTimeZoneCity,
  toInstant,
  toWallClock,
  type WallClock,
} from '@yonkoma/domain/time/time-zone';
import { View } from 'react-native';

import { usePhoneTime } from '@/components/calendar/use-phone-time';
import { Banner, Divider, Row } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';

import { DayToggle } from './day-toggle';
import { PickerRow } from './picker-row';

interface TimeFieldsProps {
  value: WallClock;
  today: LocalDate;
  onChange: (value: WallClock) => void;
}

/** A date and a time in the workspace's time zone. */
export function TimeFields({ value, today, onChange }: TimeFieldsProps) {
  const { t } = useLingui();
  const { formatLocalDate, formatLocalTime, timeZone } = useDateFormat();
  const { formatNumber } = useNumberFormat();
  const instant = toInstant(value, timeZone);
  const phoneTime = usePhoneTime(instant);
  const resolvedTime = toWallClock(instant, timeZone).time;
  const time = formatLocalTime(resolvedTime);
  const weekOffset = Math.max(Math.floor(getDaysBetween(today, value.date) / DAYS_PER_WEEK), 0);
  return (
    <>
      <PickerRow
        label={t`Date`}
        mode="date"
        value={value.date}
        minimumDate={today}
        onChange={(date) => onChange({ ...value, date })}
      />
      <View role="radiogroup" className="flex-row px-2 pb-3">
        {listDates(addDays(today, weekOffset * DAYS_PER_WEEK), DAYS_PER_WEEK).map((date) => (
          <DayToggle
            key={date}
            caption={date === today ? t`Today` : formatLocalDate(date, 'weekday')}
            text={formatNumber(getDayOfMonth(date))}
            accessibilityLabel={formatLocalDate(date, 'long')}
            isSelected={date === value.date}
            onPress={() => onChange({ ...value, date })}
          />
        ))}
      </View>
      <Divider />
      <PickerRow
        label={t({ message: 'Time', comment: 'Time of day.' })}
        mode="time"
        value={value.time}
        onChange={(pickedTime) => onChange({ ...value, time: pickedTime })}
      />
      {resolvedTime !== value.time && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t`The clocks go forward that day, so this becomes ${time}.`}
        />
      )}
      <Divider />
      <Row
        icon="globe-outline"
        title={t`Time zone`}
        subtitle={phoneTime}
        value={`${getTimeZoneCity(timeZone)}, ${formatUtcOffset(instant, timeZone)}`}
      />
    </>
  );
}
