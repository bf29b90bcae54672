import { useLingui } from '@lingui/react/macro';
import type { CampaignSummary } from '@yonkoma/domain/campaigns/schemas';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { UnsentBadge } from '@/components/offline/unsent-badge';
import { IconLabel, ListItem, StageBar, Text } from '@/components/ui';

import { useCampaignFacts } from './use-campaign-facts';

export interface CampaignRowProps {
  campaign: CampaignSummary;
  onPress: () => void;
}

export function CampaignRow({ campaign, onPress }: CampaignRowProps) {
  const { t } = useLingui();
  const { summary, nextDate, isDueToday, failures, accessibilityLabel } =
    useCampaignFacts(campaign);
  return (
    <ListItem
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className="flex-row items-start gap-3 py-3.5"
    >
      <AssetThumbnail assetId={campaign.coverAssetId} size={48} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="panelTitle" numberOfLines={2} className="shrink">
            {campaign.name}
          </Text>

          {nextDate ? (
            <IconLabel
              icon="time-outline"
              label={nextDate}
              color={isDueToday ? 'accentText' : 'textTertiary'}
            />
          ) : (
            <Text variant="meta" color="textTertiary" align="end">{t`No next date`}</Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="meta" color="textTertiary" numberOfLines={2} className="shrink">
            {summary}
          </Text>
          {failures && <IconLabel icon="alert-circle-outline" label={failures} color="danger" />}
          <UnsentBadge id={campaign.id} />
        </View>
        <StageBar counts={campaign.statusCounts} className="mt-2.5" />
      </View>
    </ListItem>
  );
}
