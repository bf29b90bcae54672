import { useLingui } from '@lingui/react/macro';
import { type VersionStatus, versionStatusSchema } from '@yonkoma/domain/versions/schemas';

import { Chip, OptionSheet, useSheet } from '@/components/ui';
import { STATUS_STYLES } from '@/constants/statuses';
import { STATUS_LABELS } from '@/i18n/labels';

interface StatusFilterProps {
  status: VersionStatus | undefined;
  onChange: (status: VersionStatus | undefined) => void;
}

export function StatusFilter({ status, onChange }: StatusFilterProps) {
  const { t } = useLingui();
  const sheet = useSheet();
  return (
    <>
      <Chip
        label={status ? t(STATUS_LABELS[status]) : t`Status`}
        hasMenu
        isSelected={status !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t`Status`}
        value={status}
        onChange={onChange}
        options={[
          { value: undefined, label: t`All`, icon: 'albums-outline' },
          ...versionStatusSchema.options.map((value) => ({
            value,
            label: t(STATUS_LABELS[value]),
            icon: STATUS_STYLES[value].icon,
          })),
        ]}
      />
    </>
  );
}
