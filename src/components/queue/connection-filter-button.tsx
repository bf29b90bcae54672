import { useLingui } from '@lingui/react/macro';
import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';

import { DestinationIcon, IconButton, IconCircle, OptionSheet, useSheet } from '@/components/ui';
import { getDestinationName } from '@/i18n/labels';

interface ConnectionFilterButtonProps {
  connections: Connection[];
  value: string | undefined;
  onChange: (connectionId: string | undefined) => void;
}

export function ConnectionFilterButton({
  connections,
  value,
  onChange,
}: ConnectionFilterButtonProps) {
  const { t } = useLingui();
  const sheet = useSheet();
  if (connections.length < 2) return null;
  const connectionOptions = connections.map((connection) => ({
    value: connection.id,
    label: connection.displayName,
    description: getDestinationName(getDestination(connection)),
    leading: <DestinationIcon destination={getDestination(connection)} />,
  }));
  const allOption = {
    value: undefined,
    label: t`All connections`,
    leading: <IconCircle icon="apps-outline" />,
  };
  return (
    <>
      <IconButton
        icon="filter-outline"
        color={value ? 'accentText' : 'text'}
        accessibilityLabel={t`Filter by connection`}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t`Filter by connection`}
        options={[allOption, ...connectionOptions]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
