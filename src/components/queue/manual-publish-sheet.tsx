import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { webUrlInputSchema } from '@yonkoma/domain/common/schemas';
import { getConnectionLabel } from '@yonkoma/domain/activity/connection-label';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import type { JobSummary } from '@yonkoma/domain/jobs/schemas';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { URL_FIELD_PROPS } from '@/components/media/url-field-props';
import {
  Badge,
  Button,
  DestinationIcon,
  Footer,
  FormTextField,
  QueryBoundary,
  Row,
  Sheet,
  type SheetProps,
  showToast,
  SkeletonRows,
} from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useCompleteJobMutation } from '@/hooks/mutation/jobs';
import { useConnection } from '@/hooks/query/connections';
import { useVersionQuery } from '@/hooks/query/versions';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useDateFormat } from '@/i18n/use-date-format';
import { playHaptic } from '@/theme/haptics';

import { formatDueTime } from './job-status';
import { CopyTextStep, ShareStep } from './manual-content-steps';
import { ManualStep } from './manual-step';
import { useIsStackedLayout } from './use-is-stacked-layout';

const formSchema = z.object({ postUrl: z.union([z.string().trim().length(0), webUrlInputSchema]) });

function DestinationRow({ job }: { job: JobSummary }) {
  const { t } = useLingui();
  const connection = useConnection(job.connectionId);
  const time = formatDueTime(useDateFormat(), job.runAt);
  const isStacked = useIsStackedLayout();
  if (!connection) return null;
  const dueBadge = (
    <Badge
      tone="warning"
      icon="hand-left-outline"
      label={t({ message: `Due ${time}`, comment: 'When the post is to be posted.' })}
    />
  );
  return (
    <Row
      leading={<DestinationIcon destination={getDestination(connection)} />}
      title={getConnectionLabel(connection.displayName, getDestination(connection))}
      subtitle={job.campaignName}
      trailing={!isStacked && dueBadge}
    >
      {isStacked && <View className="items-start pt-1">{dueBadge}</View>}
    </Row>
  );
}

interface ManualPublishSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  job: JobSummary;
}

/** The form lives outside the sheet, so a typed link is still there when it is opened again. */
export function ManualPublishSheet({ job, isOpen, onClose }: ManualPublishSheetProps) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const offlineReason = useOfflineReason();
  const versionQuery = useVersionQuery(job.versionId);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { postUrl: '' },
  });
  const complete = useCompleteJobMutation(() => {
    playHaptic('success');
    showToast(t`Published`, { tone: 'success' });
    onClose();
  });
  const submit = handleSubmit(({ postUrl }) =>
    complete.mutate({ id: job.id, postUrl: postUrl || null }),
  );
  const paste = async () =>
    setValue('postUrl', await services.pasteText(), { shouldValidate: true });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t`Post by hand`}
      footer={
        <Footer note={offlineReason}>
          <Button
            label={t`I posted it`}
            icon="checkmark"
            isDisabled={offlineReason !== undefined}
            isLoading={complete.isPending}
            onPress={() => void submit()}
          />
        </Footer>
      }
    >
      <DestinationRow job={job} />
      <QueryBoundary query={versionQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(version) => (
          <View className="gap-3 px-4 py-3">
            <CopyTextStep version={version} />
            <ShareStep version={version} />
            <ManualStep stepNumber={3} title={t`Add the post link`} note={t`Optional`}>
              <FormTextField
                {...URL_FIELD_PROPS}
                control={control}
                name="postUrl"
                label={t({
                  message: 'Post link',
                  comment: 'Noun: the address of the published post.',
                })}
                isLabelHidden
                icon="link-outline"
                invalidMessage={t`Enter a link that starts with https://`}
                trailing={
                  <Button
                    label={t`Paste`}
                    variant="link"
                    size="small"
                    onPress={() => void paste()}
                  />
                }
              />
            </ManualStep>
          </View>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
