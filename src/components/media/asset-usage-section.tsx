import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { AssetUsage } from '@yonkoma/domain/assets/schemas';
import { getDestination } from '@yonkoma/domain/connections/schemas';

import {
  DestinationIcon,
  IconCircle,
  QueryBoundary,
  Row,
  Section,
  SkeletonRows,
  StatusChip,
} from '@/components/ui';
import { useAssetUsageQuery } from '@/hooks/query/assets';
import { useConnection } from '@/hooks/query/connections';

function VersionRow({ version }: { version: AssetUsage['versions'][number] }) {
  const navigation = useNavigation();
  const connection = useConnection(version.connectionId);
  return (
    <Row
      title={version.campaignName}
      subtitle={connection?.displayName}
      leading={
        connection ? (
          <DestinationIcon destination={getDestination(connection)} />
        ) : (
          <IconCircle icon="document-text-outline" />
        )
      }
      trailing={<StatusChip status={version.status} />}
      onPress={() => navigation.navigate('VersionEditor', { versionId: version.id })}
    />
  );
}

function UsageRows({ usage }: { usage: AssetUsage }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  if (Object.values(usage).every((records) => records.length === 0)) {
    return <Row title={t`Not used yet`} titleColor="textTertiary" />;
  }
  return (
    <>
      {usage.versions.map((version) => (
        <VersionRow key={version.id} version={version} />
      ))}
      {usage.campaigns.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          subtitle={t`Idea`}
          leading={<IconCircle icon="bulb-outline" />}
          onPress={() => navigation.navigate('CampaignDetail', { campaignId: id })}
        />
      ))}
      {usage.logoBrands.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          subtitle={t`Logo`}
          leading={<IconCircle icon="color-palette-outline" />}
          onPress={() => navigation.navigate('BrandDetail', { brandId: id })}
        />
      ))}
      {usage.products.map(({ id, name, brandId }) => (
        <Row
          key={id}
          title={name}
          subtitle={t`Product`}
          leading={<IconCircle icon="pricetag-outline" />}
          onPress={() => navigation.navigate('BrandDetail', { brandId })}
        />
      ))}
    </>
  );
}

export function AssetUsageSection({ assetId }: { assetId: string }) {
  const { t } = useLingui();
  const query = useAssetUsageQuery(assetId);
  return (
    <Section
      title={t({ message: 'Used in', comment: 'Heading of the list of what uses an asset.' })}
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(usage) => <UsageRows usage={usage} />}
      </QueryBoundary>
    </Section>
  );
}
