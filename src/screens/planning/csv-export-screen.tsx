import { useLingui } from '@lingui/react/macro';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';
import { useState } from 'react';

import { BrandFilter } from '@/components/brands/brand-filter';
import {
  Button,
  CheckRow,
  Footer,
  Header,
  type IconName,
  Note,
  Screen,
  ScrollArea,
  Section,
  showToast,
} from '@/components/ui';
import { useExportMutation } from '@/hooks/mutation/csv';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { STATUS_LABELS } from '@/i18n/labels';

export function CsvExportScreen() {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const exportMutation = useExportMutation();
  const [status, setStatus] = useState<VersionStatus>();
  const [brandId, setBrandId] = useState<string>();

  const choices: { status: VersionStatus | undefined; title: string; icon: IconName }[] = [
    { status: undefined, title: t`All posts`, icon: 'albums-outline' },
    { status: 'scheduled', title: t(STATUS_LABELS.scheduled), icon: 'time-outline' },
    { status: 'published', title: t(STATUS_LABELS.published), icon: 'checkmark-done' },
  ];

  function reportEmptyExport(rowCount: number): void {
    if (rowCount === 0) showToast(t`No posts match, so there is nothing to export.`);
  }

  return (
    <Screen>
      <Header title={t`Export posts`} />
      <ScrollArea>
        <BrandFilter brandId={brandId} onChange={setBrandId} />
        <Section title={t`What to export`}>
          {choices.map(({ status: choice, ...rowProps }) => (
            <CheckRow
              key={rowProps.icon}
              role="radio"
              value={choice === status}
              onValueChange={() => setStatus(choice)}
              {...rowProps}
            />
          ))}
        </Section>
        <Note
          text={t`A CSV file with each post’s text, time, link and results. Uploaded media isn’t included.`}
        />
      </ScrollArea>
      <Footer note={offlineReason}>
        <Button
          label={t`Share CSV file`}
          icon="share-outline"
          isDisabled={offlineReason !== undefined}
          isLoading={exportMutation.isPending}
          onPress={() =>
            exportMutation.mutate({ status, brandId }, { onSuccess: reportEmptyExport })
          }
        />
      </Footer>
    </Screen>
  );
}
