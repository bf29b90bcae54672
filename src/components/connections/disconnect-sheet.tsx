import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import {
  Banner,
  Button,
  Footer,
  Note,
  QueryBoundary,
  Row,
  Sheet,
  type SheetProps,
  showToast,
  Text,
} from '@/components/ui';
import { useDisconnectMutation } from '@/hooks/mutation/connections';
import { useScheduledVersionsQuery } from '@/hooks/query/connections';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useDateFormat } from '@/i18n/use-date-format';

type ScheduledVersions = NonNullable<ReturnType<typeof useScheduledVersionsQuery>['data']>;

function AffectedVersions({ items, totalCount }: ScheduledVersions) {
  const { t } = useLingui();
  const { formatDayTime } = useDateFormat();
  const count = totalCount - items.length;
  if (totalCount === 0)
    return (
      <Banner
        tone="neutral"
        icon="checkmark-circle-outline"
        message={t`No scheduled posts are affected.`}
      />
    );
  return (
    <>
      <Banner
        tone="warning"
        icon="warning-outline"
        message={plural(totalCount, {
          one: '# scheduled post will fail unless you reconnect.',
          other: '# scheduled posts will fail unless you reconnect.',
        })}
      />
      {items.map(({ id, campaignName, scheduledAt, coverAssetId }) => (
        <Row
          key={id}
          title={campaignName}
          subtitle={scheduledAt && formatDayTime(scheduledAt)}
          leading={<AssetThumbnail assetId={coverAssetId} size={40} />}
        />
      ))}
      {count > 0 && <Note text={plural(count, { one: 'And # more', other: 'And # more' })} />}
    </>
  );
}

export function DisconnectSheet({
  connection,
  ...sheetProps
}: { connection: Connection } & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const query = useScheduledVersionsQuery(connection.id, sheetProps.isOpen);
  const disconnection = useDisconnectMutation();
  const name = connection.displayName;

  function disconnect() {
    disconnection.mutate(connection.id, {
      onSuccess() {
        sheetProps.onClose();
        showToast(t`Disconnected`);
      },
    });
  }

  return (
    <Sheet
      {...sheetProps}
      title={t`Disconnect ${name}?`}
      footer={
        <Footer note={offlineReason}>
          <Button label={t`Cancel`} variant="secondary" onPress={sheetProps.onClose} />
          <Button
            label={t`Disconnect`}
            variant="danger"
            isLoading={disconnection.isPending}
            isDisabled={!query.data || offlineReason !== undefined}
            onPress={disconnect}
          />
        </Footer>
      }
    >
      <View className="p-4">
        <Text color="textSecondary">{t`Your versions and published posts stay as they are.`}</Text>
      </View>
      <QueryBoundary query={query}>
        {(versions) => <AffectedVersions {...versions} />}
      </QueryBoundary>
    </Sheet>
  );
}
