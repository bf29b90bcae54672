import { useLingui } from '@lingui/react/macro';
import type { CalendarFilter } from '@yonkoma/domain/calendar/schemas';
import { getDestination } from '@yonkoma/domain/connections/schemas';

import { BrandFilter } from '@/components/brands/brand-filter';
import {
  Button,
  CheckRow,
  DestinationIcon,
  Footer,
  IconCircle,
  Sheet,
  type SheetProps,
} from '@/components/ui';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { getDestinationName } from '@/i18n/labels';

interface FilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function FilterSheet({ filter, onChange, ...sheetProps }: FilterSheetProps) {
  const { t } = useLingui();
  const connections = useConnectionsQuery().data ?? [];
  const getChoiceProps = (connectionId: string | undefined) =>
    ({
      role: 'radio',
      value: filter.connectionId === connectionId,
      onValueChange: () => onChange({ ...filter, connectionId }),
    }) as const;
  const footer = (
    <Footer>
      <Button
        label={t`Clear filters`}
        variant="secondary"
        isDisabled={!filter.brandId && !filter.connectionId}
        onPress={() => onChange({})}
      />
      <Button label={t`Done`} onPress={sheetProps.onClose} />
    </Footer>
  );
  return (
    <Sheet title={t`Filters`} footer={footer} {...sheetProps}>
      <BrandFilter
        brandId={filter.brandId}
        onChange={(brandId) => onChange({ ...filter, brandId })}
      />
      <CheckRow
        title={t`All connections`}
        leading={<IconCircle icon="apps-outline" />}
        {...getChoiceProps(undefined)}
      />
      {connections.map((connection) => (
        <CheckRow
          key={connection.id}
          title={connection.displayName}
          subtitle={getDestinationName(getDestination(connection))}
          leading={<DestinationIcon destination={getDestination(connection)} />}
          {...getChoiceProps(connection.id)}
        />
      ))}
    </Sheet>
  );
}
