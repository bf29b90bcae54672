import { useLingui } from '@lingui/react/macro';
import type { Campaign } from '@yonkoma/domain/campaigns/schemas';

import { AddVersionSheet } from '@/components/campaigns/add-version-sheet';
import { CampaignMenu } from '@/components/campaigns/campaign-menu';
import { CampaignVersionRow } from '@/components/campaigns/campaign-version-row';
import { IdeaSummary } from '@/components/campaigns/idea-summary';
import { CampaignDetailPlaceholder } from '@/components/placeholders/campaign-placeholders';
import { CampaignResults } from '@/components/results/campaign-results';
import { ScheduleAllSheet } from '@/components/schedule/schedule-all-sheet';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  List,
  QueryBoundary,
  Screen,
  SkeletonRows,
  useSheet,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useBrand } from '@/hooks/query/brands';
import { useCampaignQuery } from '@/hooks/query/campaigns';
import { useCampaignVersionsQuery } from '@/hooks/query/versions';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { ScreenProps } from '@/navigation/param-lists';

function CampaignActions({
  campaign,
  usedConnectionIds,
}: {
  campaign: Campaign;
  usedConnectionIds: string[];
}) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const addVersion = useSheet();
  const scheduleAll = useSheet();
  const hasApprovedVersions = Boolean(campaign.statusCounts.approved);
  return (
    <>
      <Footer>
        {hasApprovedVersions && (
          <Button
            label={t`Schedule all approved`}
            variant="secondary"
            isDisabled={offlineReason !== undefined}
            accessibilityHint={offlineReason}
            onPress={scheduleAll.open}
            className="px-2"
          />
        )}
        <Button label={t`Add version`} icon="add" onPress={addVersion.open} className="px-2" />
      </Footer>
      <AddVersionSheet
        campaignId={campaign.id}
        usedConnectionIds={usedConnectionIds}
        {...addVersion.sheetProps}
      />
      <ScheduleAllSheet campaignId={campaign.id} {...scheduleAll.sheetProps} />
    </>
  );
}

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>) {
  const { t } = useLingui();
  const { campaignId } = route.params;
  const canEdit = usePermission('edit');
  const campaignQuery = useCampaignQuery(campaignId);
  const versionsQuery = useCampaignVersionsQuery(campaignId);
  const brand = useBrand(campaignQuery.data?.brandId ?? null);

  return (
    <Screen>
      <Header
        title={campaignQuery.data?.name ?? t`Campaign`}
        subtitle={brand?.name}
        end={campaignQuery.data && <CampaignMenu campaign={campaignQuery.data} />}
      />
      <QueryBoundary query={campaignQuery} skeleton={<CampaignDetailPlaceholder />}>
        {(campaign) => (
          <>
            <List
              query={versionsQuery}
              getKey={(version) => version.id}
              renderItem={(version) => <CampaignVersionRow version={version} />}
              onRefresh={() => Promise.all([campaignQuery.refetch(), versionsQuery.refetch()])}
              header={<IdeaSummary campaign={campaign} />}
              skeleton={<SkeletonRows rowCount={3} />}
              empty={
                <EmptyState
                  icon="copy-outline"
                  title={t`No versions yet`}
                  message={
                    canEdit
                      ? t`Add a version for each network that this idea should reach.`
                      : undefined
                  }
                />
              }
              footer={
                Boolean(campaign.statusCounts.published) && (
                  <CampaignResults campaignId={campaignId} />
                )
              }
            />
            {canEdit && (
              <CampaignActions
                campaign={campaign}
                usedConnectionIds={versionsQuery.data?.map((version) => version.connectionId) ?? []}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
