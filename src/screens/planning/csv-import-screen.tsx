import { useLingui } from '@lingui/react/macro';
import type { DateOrder } from '@yonkoma/domain/csv/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ImportError } from '@/components/csv/import-error';
import { ImportReview } from '@/components/csv/import-review';
import { getDefaultCampaignName, ImportSetup, useImportForm } from '@/components/csv/import-setup';
import { type CsvFile, useCsvFilePicker } from '@/components/csv/use-csv-file';
import {
  Button,
  EmptyState,
  Footer,
  ForbiddenState,
  Header,
  QueryBoundary,
  Screen,
  ScrollArea,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useImportPreviewMutation } from '@/hooks/mutation/csv';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { ScreenProps } from '@/navigation/param-lists';

export function CsvImportScreen({ navigation }: ScreenProps<'CsvImport'>) {
  const { t } = useLingui();
  const canEdit = usePermission('edit');
  const offlineReason = useOfflineReason();
  const connectionsQuery = useConnectionsQuery();
  const previewMutation = useImportPreviewMutation();
  const form = useImportForm();
  const hasConnection = useWatch({ control: form.control, name: 'connectionIds' }).length > 0;
  const [file, setFile] = useState<CsvFile>();

  const filePicker = useCsvFilePicker((pickedFile) => {
    const hasOwnName =
      file !== undefined && form.getValues('campaignName') !== getDefaultCampaignName(file);
    if (!hasOwnName) form.setValue('campaignName', getDefaultCampaignName(pickedFile));
    setFile(pickedFile);
    previewMutation.reset();
  });

  function requestPreview(dateOrder?: DateOrder): void {
    if (!file) return;
    filePicker.reset();
    void form.handleSubmit((values) =>
      previewMutation.mutate({ ...values, csv: file.text, dateOrder }),
    )();
  }

  function showDrafts([campaignId, ...otherIds]: string[]): void {
    if (campaignId && otherIds.length === 0) navigation.replace('CampaignDetail', { campaignId });
    else navigation.popTo('Tabs', { screen: 'Campaigns' });
  }

  if (previewMutation.isSuccess) {
    return (
      <Screen>
        <Header
          title={t`Preview`}
          subtitle={file?.fileName}
          hasBorder={false}
          onBack={previewMutation.reset}
        />
        <ImportReview
          input={previewMutation.variables}
          preview={previewMutation.data}
          onImported={showDrafts}
        />
      </Screen>
    );
  }

  const error = filePicker.error ?? previewMutation.error;
  const disabledReason =
    offlineReason ?? (hasConnection ? undefined : t`Choose at least one connection.`);
  return (
    <Screen>
      <Header title={t`Import posts`} />
      {error && (
        <ImportError error={error} onDateOrder={requestPreview} onDismiss={previewMutation.reset} />
      )}
      <ScrollArea>
        {!canEdit && <ForbiddenState />}
        {canEdit && !file && (
          <EmptyState
            icon="download-outline"
            title={t`Bring your posts with you`}
            message={t`Choose a CSV file made for Buffer, Hootsuite or Sprout Social, or a Yonkoma export. Each row becomes a draft.`}
            action={{
              label: t`Choose file`,
              icon: 'document-text-outline',
              isLoading: filePicker.isPending,
              onPress: filePicker.mutate,
            }}
          />
        )}
        {canEdit && file && (
          <QueryBoundary query={connectionsQuery}>
            {(connections) => (
              <ImportSetup
                file={file}
                form={form}
                connections={connections.filter(({ status }) => status !== 'revoked')}
                onChangeFile={filePicker.mutate}
              />
            )}
          </QueryBoundary>
        )}
      </ScrollArea>
      {canEdit && file && (
        <Footer note={disabledReason}>
          <Button
            label={t`Preview`}
            isDisabled={disabledReason !== undefined}
            isLoading={previewMutation.isPending}
            onPress={requestPreview}
          />
        </Footer>
      )}
    </Screen>
  );
}
