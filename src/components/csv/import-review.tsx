import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ImportInput, ImportReport } from '@yonkoma/domain/csv/schemas';

import { Button, Footer, showToast } from '@/components/ui';
import { useImportMutation } from '@/hooks/mutation/csv';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { playHaptic } from '@/theme/haptics';

import { ImportPreview } from './import-preview';

interface ImportReviewProps {
  input: Omit<ImportInput, 'isPreview'>;
  preview: ImportReport;
  onImported: (campaignIds: string[]) => void;
}

export function ImportReview({ input, preview, onImported }: ImportReviewProps) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const importMutation = useImportMutation();
  const { draftCount } = preview;
  const problemCount = preview.rows.filter((row) => row.problem).length;
  const problemNote =
    problemCount > 0
      ? plural(problemCount, {
          one: '# row has a problem and is skipped.',
          other: '# rows have problems and are skipped.',
        })
      : undefined;

  function reportSuccess({ draftCount: importedCount, campaignIds }: ImportReport): void {
    playHaptic('success');
    showToast(plural(importedCount, { one: '# draft imported', other: '# drafts imported' }), {
      tone: 'success',
    });
    onImported(campaignIds);
  }

  return (
    <>
      <ImportPreview report={preview} />
      <Footer note={offlineReason ?? problemNote}>
        <Button
          label={
            draftCount > 0
              ? plural(draftCount, { one: 'Import # draft', other: 'Import # drafts' })
              : t`Nothing to import`
          }
          isDisabled={draftCount === 0 || offlineReason !== undefined}
          isLoading={importMutation.isPending}
          onPress={() => importMutation.mutate(input, { onSuccess: reportSuccess })}
        />
      </Footer>
    </>
  );
}
