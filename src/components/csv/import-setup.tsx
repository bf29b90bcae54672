import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { MAX_NAME_LENGTH } from '@yonkoma/domain/common/limits';
import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';
import { importInputSchema, MAX_IMPORT_CONNECTIONS } from '@yonkoma/domain/csv/schemas';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  Button,
  CheckRow,
  DestinationIcon,
  EmptyState,
  FormTextField,
  IconCircle,
  Row,
  Section,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { getDestinationName } from '@/i18n/labels';
import { useNumberFormat } from '@/i18n/use-number-format';

import type { CsvFile } from './use-csv-file';

const importFormSchema = importInputSchema.pick({ connectionIds: true, campaignName: true });

export interface ImportFormValues {
  connectionIds: string[];
  campaignName: string;
}

export function useImportForm(): UseFormReturn<ImportFormValues> {
  return useForm<ImportFormValues>({
    resolver: zodResolver(importFormSchema),
    defaultValues: { connectionIds: [], campaignName: '' },
  });
}

export function getDefaultCampaignName({ fileName }: CsvFile): string {
  return fileName.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH);
}

function NoConnections() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canManage = usePermission('manage');
  return (
    <EmptyState
      icon="link-outline"
      title={t`No connections yet`}
      message={t`Each draft needs a connection. The owner can add one.`}
      action={
        canManage && {
          label: t`Add connection`,
          variant: 'secondary',
          onPress: () => navigation.navigate('AddConnection'),
        }
      }
    />
  );
}

interface ImportSetupProps {
  file: CsvFile;
  form: UseFormReturn<ImportFormValues>;
  connections: Connection[];
  onChangeFile: () => void;
}

export function ImportSetup({ file, form, connections, onChangeFile }: ImportSetupProps) {
  const { t } = useLingui();
  const { formatBytes } = useNumberFormat();
  const connectionIds = useWatch({ control: form.control, name: 'connectionIds' });
  const setConnectionIds = (ids: string[]) => form.setValue('connectionIds', ids);
  return (
    <>
      <Section>
        <Row
          leading={<IconCircle icon="document-text-outline" tone="info" size={40} />}
          title={file.fileName}
          subtitle={formatBytes(file.sizeBytes)}
          action={
            <Button
              label={t({ message: 'Change', comment: 'Verb.' })}
              variant="outline"
              size="small"
              onPress={onChangeFile}
            />
          }
        />
      </Section>
      <Section isPadded>
        <FormTextField
          control={form.control}
          name="campaignName"
          label={t`Campaign name`}
          hint={t`For rows that don’t name a campaign.`}
        />
      </Section>
      {connections.length === 0 ? (
        <NoConnections />
      ) : (
        <Section
          title={t({ message: 'Create drafts for', comment: 'Heading of a list of connections.' })}
        >
          {connections.map((connection) => {
            const isChosen = connectionIds.includes(connection.id);
            return (
              <CheckRow
                key={connection.id}
                leading={<DestinationIcon destination={getDestination(connection)} />}
                title={getDestinationName(getDestination(connection))}
                subtitle={connection.displayName}
                value={isChosen}
                isDisabled={!isChosen && connectionIds.length >= MAX_IMPORT_CONNECTIONS}
                onValueChange={() =>
                  setConnectionIds(
                    isChosen
                      ? connectionIds.filter((id) => id !== connection.id)
                      : [...connectionIds, connection.id],
                  )
                }
              />
            );
          })}
        </Section>
      )}
    </>
  );
}
