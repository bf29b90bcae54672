import { useLingui } from '@lingui/react/macro';
import type { CampaignSummary } from '@yonkoma/domain/campaigns/schemas';
import { MAX_NAME_LENGTH } from '@yonkoma/domain/common/limits';
import { useState } from 'react';

import { ActivityBell } from '@/components/activity/activity-bell';
import { BrandFilter } from '@/components/brands/brand-filter';
import { CampaignPanel, CampaignSplashPanel } from '@/components/campaigns/campaign-panels';
import { CampaignRow } from '@/components/campaigns/campaign-row';
import { FirstIdeaState } from '@/components/campaigns/first-idea-state';
import { GettingStarted } from '@/components/campaigns/getting-started';
import { StatusFilter } from '@/components/campaigns/status-filter';
import { CampaignListPlaceholder } from '@/components/placeholders/campaign-placeholders';
import {
  Divider,
  Header,
  IconButton,
  List,
  NoMatchState,
  Screen,
  SearchField,
} from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { usePermission } from '@/contexts/workspace';
import { type CampaignFilter, useCampaignsQuery } from '@/hooks/query/campaigns';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { TabProps } from '@/navigation/param-lists';
import { useTheme } from '@/theme/theme';

/** A row is recycled only for one with the same parts, which keeps its height and its manga frames. */
function getRowType({ coverAssetId, statusCounts }: CampaignSummary, index: number): string {
  return [index === 0, coverAssetId === null, Boolean(statusCounts.failed)].join();
}

export function CampaignsScreen({ navigation }: TabProps<'Campaigns'>) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const isDemo = useIsDemo();
  const canManage = usePermission('manage');
  const [filter, setFilter] = useState<CampaignFilter>({});
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const query = useCampaignsQuery({ ...filter, search });

  const isFiltered = Boolean(search ?? filter.status ?? filter.brandId) || query.isPlaceholderData;
  const isSearching = searchText !== null;
  const hasFilters = isFiltered || isSearching || query.data?.length !== 0;

  function clearFilters() {
    setFilter({});
    setSearchText(null);
  }

  function renderCampaign(campaign: CampaignSummary, index: number) {
    const MangaRow = index === 0 ? CampaignSplashPanel : CampaignPanel;
    const ThemedRow = isManga ? MangaRow : CampaignRow;
    return (
      <ThemedRow
        campaign={campaign}
        onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={t`Campaigns`}
        subtitle={isDemo ? t`Demo · saved on this phone` : null}
        start={
          hasFilters && (
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              accessibilityLabel={
                isSearching ? t`Close search` : t({ message: 'Search', comment: 'Verb.' })
              }
              onPress={() => setSearchText(isSearching ? null : '')}
            />
          )
        }
        end={<ActivityBell />}
        hasBorder={!hasFilters}
      />
      {isSearching && (
        <SearchField
          label={t`Search campaigns`}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          className={isManga ? 'mx-3' : 'mx-4'}
        />
      )}
      {hasFilters && (
        <>
          <BrandFilter
            brandId={filter.brandId}
            onChange={(brandId) => setFilter({ ...filter, brandId })}
            end={
              <StatusFilter
                status={filter.status}
                onChange={(status) => setFilter({ ...filter, status })}
              />
            }
          />
          {!isManga && <Divider />}
        </>
      )}
      <List
        // A new filter starts at the top.
        key={[search, filter.status, filter.brandId].join()}
        query={query}
        getKey={(campaign) => campaign.id}
        getItemType={getRowType}
        renderItem={renderCampaign}
        skeleton={<CampaignListPlaceholder />}
        empty={isFiltered ? <NoMatchState onClear={clearFilters} /> : <FirstIdeaState />}
        footer={
          canManage &&
          !isFiltered &&
          !query.hasNextPage && <GettingStarted campaigns={query.data ?? []} />
        }
      />
    </Screen>
  );
}
