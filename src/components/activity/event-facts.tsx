import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import { roleSchema } from '@yonkoma/domain/common/permissions';

import { DestinationIcon, Row, Section } from '@/components/ui';
import { ROLE_LABELS } from '@/i18n/labels';
import { useDateFormat } from '@/i18n/use-date-format';

import { useEventDescription } from './use-event-description';

const DELETION_TYPES: ActivityItem['type'][] = [
  'version_deleted',
  'campaign_deleted',
  'asset_deleted',
  'brand_deleted',
];

/** Returns undefined for a target that has no screen or that the event deleted. */
function useOpenTarget({ type, targetType, targetId }: ActivityItem): (() => void) | undefined {
  const { navigate } = useNavigation();
  if (DELETION_TYPES.includes(type)) return undefined;
  const openers: Record<ActivityItem['targetType'], (() => void) | undefined> = {
    workspace: undefined,
    member: () => navigate('Team'),
    connection: () => navigate('ConnectionDetail', { connectionId: targetId }),
    brand: () => navigate('BrandDetail', { brandId: targetId }),
    asset: () => navigate('AssetDetail', { assetId: targetId }),
    campaign: () => navigate('CampaignDetail', { campaignId: targetId }),
    version: () => navigate('VersionEditor', { versionId: targetId }),
  };
  return openers[targetType];
}

/** The event's target, which opens it, and whatever else the event recorded. */
export function EventFacts({ event }: { event: ActivityItem }) {
  const { t } = useLingui();
  const { formatDateTime } = useDateFormat();
  const { destination, actorName } = useEventDescription(event);
  const openTarget = useOpenTarget(event);
  const { targetName, connectionName, scheduledAt, expiresAt, count } = event.details;
  const role = roleSchema.safeParse(event.details.role).data;
  const facts = [
    {
      title: t({ message: 'Person', comment: 'Label of the name of who did it.' }),
      value: actorName,
    },
    { title: t`Role`, value: role && t(ROLE_LABELS[role]) },
    { title: t`Scheduled time`, value: scheduledAt && formatDateTime(scheduledAt) },
    { title: t`Kept until`, value: expiresAt && formatDateTime(expiresAt) },
    { title: t({ message: 'Posts', comment: 'Noun: label of a number of posts.' }), value: count },
  ].filter(({ value }) => value);
  if (!targetName && facts.length === 0) return null;
  return (
    <Section title={t`Details`}>
      {targetName ? (
        <Row
          leading={destination && <DestinationIcon destination={destination} />}
          title={targetName}
          subtitle={connectionName}
          onPress={openTarget}
        />
      ) : null}
      {facts.map((fact) => (
        <Row key={fact.title} {...fact} />
      ))}
    </Section>
  );
}
