import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import { isRunning } from '@yonkoma/domain/jobs/attempts';
import type { JobSummary } from '@yonkoma/domain/jobs/schemas';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { DestinationOverlay, IconLabel, ListItem, Text, Touchable } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useConnection } from '@/hooks/query/connections';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';

import { ButtonGroup } from './button-group';
import { JobProgressBar } from './job-progress-bar';
import { useIsStackedLayout } from './use-is-stacked-layout';
import { useJobButtons } from './use-job-buttons';
import { useJobStatus } from './use-job-status';

const THUMBNAIL_SIZE = 42;

/** The time of the job, above its progress, its countdown or the link to its post. */
function JobTiming({ job }: { job: JobSummary }) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const { formatTime, formatRelative, isToday } = useDateFormat();
  const { formatPercent } = useNumberFormat();
  const { state, attempts, runAt, progress, publishedUrl } = job;
  const isLaterToday = state === 'queued' && attempts === 0 && isToday(runAt);
  return (
    <View className="max-w-[35%] items-end gap-0.5">
      <Text variant="meta" color="textTertiary" isTabular className="pt-0.5">
        {formatTime(runAt)}
      </Text>
      {(isRunning(job) || isLaterToday) && (
        <Text variant="meta" color="textTertiary" align="end" isTabular>
          {isLaterToday ? formatRelative(runAt) : formatPercent(progress / 100)}
        </Text>
      )}
      {publishedUrl !== null && (
        <Touchable
          role="link"
          accessibilityLabel={t`View post`}
          hitSlop={13}
          onPress={() => void services.openUrl(publishedUrl)}
        >
          <Text variant="meta" weight="semibold" color="accentText" align="end">
            {t`View post`}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface JobRowProps {
  job: JobSummary;
  onPostByHand: (job: JobSummary) => void;
}

export function JobRow({ job, onPostByHand }: JobRowProps) {
  const navigation = useNavigation();
  const connection = useConnection(job.connectionId);
  const status = useJobStatus(job);
  const buttons = useJobButtons(job, () => onPostByHand(job));
  const isButtonInline = !useIsStackedLayout() && buttons.length === 1;
  const { campaignName, versionId, state } = job;
  const isPostableByHand = state === 'awaiting_manual' && buttons.length > 0;
  const hasBar = status.barColor !== undefined;

  return (
    <ListItem className="py-3" testID="job-row">
      <View className="flex-row gap-3">
        <Touchable
          accessibilityLabel={[campaignName, connection?.displayName, status.label, status.detail]
            .filter(Boolean)
            .join(', ')}
          hitSlop={{ top: 12, bottom: 12 }}
          className="flex-1 flex-row items-start gap-3"
          onPress={() =>
            isPostableByHand
              ? onPostByHand(job)
              : navigation.navigate('VersionEditor', { versionId })
          }
        >
          <DestinationOverlay destination={connection ? getDestination(connection) : 'custom'}>
            <AssetThumbnail assetId={job.coverAssetId} size={THUMBNAIL_SIZE} />
          </DestinationOverlay>
          <View className="flex-1 gap-0.5">
            <Text variant="rowTitle" numberOfLines={2}>
              {campaignName}
            </Text>
            <IconLabel icon={status.icon} label={status.label} color={status.color} />
            {status.detail !== undefined && (
              <Text variant="meta" color="textTertiary">
                {status.detail}
              </Text>
            )}
          </View>
        </Touchable>
        {hasBar && <JobTiming job={job} />}
        {isButtonInline && <ButtonGroup buttons={buttons} className="max-w-[40%] self-center" />}
      </View>
      <View style={{ paddingStart: THUMBNAIL_SIZE + 12 }} className={hasBar ? 'pt-1' : ''}>
        <JobProgressBar job={job} status={status} />
        {!isButtonInline && <ButtonGroup buttons={buttons} className="pt-2" />}
      </View>
    </ListItem>
  );
}
