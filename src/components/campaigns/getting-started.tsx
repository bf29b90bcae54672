import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { CampaignSummary } from '@yonkoma/domain/campaigns/schemas';
import { countByStage } from '@yonkoma/domain/versions/stages';
import { View } from 'react-native';

import { Icon, ProgressBar, Row, Section, Text } from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { useBrandsQuery } from '@/hooks/query/brands';
import { useConnectionsQuery } from '@/hooks/query/connections';

function hasReachedSchedule({ statusCounts }: CampaignSummary): boolean {
  const { scheduled, results } = countByStage(statusCounts);
  return scheduled + results > 0;
}

/** The owner's first steps. It disappears once any of `campaigns` has a scheduled version. */
export function GettingStarted({ campaigns }: { campaigns: CampaignSummary[] }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isDemo = useIsDemo();
  const { data: brands } = useBrandsQuery();
  const { data: connections } = useConnectionsQuery();
  if (!brands || !connections || campaigns.some(hasReachedSchedule)) return null;

  const [newestCampaign] = campaigns;
  const steps = [
    { title: t`Open a workspace`, isDone: true },
    {
      title: t`Add a brand`,
      subtitle: t`Colors, fonts and tone of voice`,
      isDone: brands.length > 0,
      onPress: () => navigation.navigate('Brands'),
    },
    {
      title: t`Connect a network`,
      subtitle: isDemo ? t`Publishing is simulated in the demo` : t`Choose where your posts go`,
      isDone: connections.length > 0,
      onPress: () => navigation.navigate('AddConnection'),
    },
    {
      title: t`Schedule a version`,
      subtitle: t`See it appear on the calendar`,
      isDone: false,
      onPress: () =>
        newestCampaign
          ? navigation.navigate('CampaignDetail', { campaignId: newestCampaign.id })
          : navigation.navigate('IdeaEditor'),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  const stepCount = steps.length;

  return (
    <Section
      title={t`Getting started`}
      detail={
        <View className="flex-row items-center gap-2">
          <Text variant="meta" color="textSecondary">
            {t({ message: `${doneCount} of ${stepCount}`, comment: 'Steps completed.' })}
          </Text>
          <ProgressBar
            percent={(100 * doneCount) / stepCount}
            accessibilityLabel={t`Getting started`}
            className="w-14"
          />
        </View>
      }
    >
      {steps.map(({ title, subtitle, isDone, onPress }) =>
        isDone ? (
          <Row
            key={title}
            title={title}
            titleColor="textTertiary"
            value={t({ message: 'Done', context: 'status' })}
            leading={<Icon name="checkmark-circle-outline" size={24} color="stageResults" />}
          />
        ) : (
          <Row
            key={title}
            title={title}
            subtitle={subtitle}
            onPress={onPress}
            leading={<Icon name="ellipse-outline" size={24} color="borderStrong" />}
          />
        ),
      )}
    </Section>
  );
}
