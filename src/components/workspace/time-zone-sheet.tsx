import { supportedValuesOf } from '@formatjs/intl-supportedvaluesof';
import { useLingui } from '@lingui/react/macro';
import { formatUtcOffset, getTimeZoneCity } from '@yonkoma/domain/time/time-zone';
import { useState } from 'react';

import { CheckRow, List, NoMatchState, SearchField, Sheet, type SheetProps } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useNow } from '@/hooks/use-now';
import { joinFacts } from '@/i18n/join-facts';

interface TimeZoneListProps {
  value: string;
  onChange: (timeZone: string) => void;
}

function toSearchText(text: string): string {
  return text.trim().toLowerCase().replaceAll('_', ' ');
}

function listTimeZonesByCity(): string[] {
  return supportedValuesOf('timeZone').sort((first, second) =>
    getTimeZoneCity(first) < getTimeZoneCity(second) ? -1 : 1,
  );
}

function TimeZoneList({ value, onChange }: TimeZoneListProps) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [timeZones] = useState(() => [
    ...new Set([value, services.getTimeZone(), ...listTimeZonesByCity()]),
  ]);
  return (
    <>
      <SearchField
        label={t`Search cities`}
        value={search}
        onChangeText={setSearch}
        className="px-4 py-2"
      />
      <List
        items={timeZones.filter((timeZone) =>
          toSearchText(timeZone).includes(toSearchText(search)),
        )}
        getKey={(timeZone) => timeZone}
        empty={<NoMatchState onClear={() => setSearch('')} />}
        renderItem={(timeZone) => (
          <CheckRow
            role="radio"
            title={getTimeZoneCity(timeZone)}
            subtitle={joinFacts([formatUtcOffset(now, timeZone), timeZone])}
            value={timeZone === value}
            onValueChange={() => onChange(timeZone)}
          />
        )}
      />
    </>
  );
}

export function TimeZoneSheet({
  value,
  onChange,
  ...sheetProps
}: TimeZoneListProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Time zone`} isFullHeight {...sheetProps}>
      <TimeZoneList
        value={value}
        onChange={(timeZone) => {
          sheetProps.onClose();
          onChange(timeZone);
        }}
      />
    </Sheet>
  );
}
