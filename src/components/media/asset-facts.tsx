import { useLingui } from '@lingui/react/macro';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

import { Icon, Row, Section } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { joinFacts } from '@/i18n/join-facts';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';
import { formatDuration } from '@/lib/format-duration';

import { getAssetStatus } from './asset-status';

export function AssetFacts({ asset, now }: { asset: Asset; now: Instant }) {
  const { t } = useLingui();
  const device = useDeviceServices();
  const { formatDate } = useDateFormat();
  const { formatBytes } = useNumberFormat();
  const { sourceUrl, width, height, durationSeconds, sizeBytes, expiresAt, createdAt } = asset;
  const fileFacts = [
    width && height && `${width} × ${height}`,
    durationSeconds && formatDuration(durationSeconds),
    sizeBytes && formatBytes(sizeBytes),
  ].filter(Boolean);
  return (
    <Section title={t`Details`}>
      {sourceUrl && (
        <Row
          title={t`Open link`}
          subtitle={sourceUrl}
          trailing={<Icon name="open-outline" color="textTertiary" />}
          onPress={() => void device.openUrl(sourceUrl)}
        />
      )}
      {fileFacts.length > 0 && <Row title={t`File`} value={joinFacts(fileFacts)} />}
      <Row
        title={t({ message: 'Added', context: 'label of a date' })}
        value={formatDate(createdAt)}
      />
      {expiresAt && (
        <Row
          title={t`Kept until`}
          value={joinFacts([formatDate(expiresAt, 'dayMonth'), getAssetStatus(asset, now).label])}
        />
      )}
    </Section>
  );
}
