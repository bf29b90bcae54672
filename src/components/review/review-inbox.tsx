import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { canDecide } from '@yonkoma/domain/versions/actions';
import type { VersionSummary } from '@yonkoma/domain/versions/schemas';
import type { ReactNode } from 'react';

import { Button, EmptyState, Footer, List, SectionHeader } from '@/components/ui';
import { useActor } from '@/contexts/workspace';
import { useVersionsByStatusQuery, type VersionFilter } from '@/hooks/query/versions';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { ReviewRow } from './review-row';
import { useBulkApproval } from './use-bulk-approval';

type InboxItem = VersionSummary | { id: string; sectionTitle: string; detail: ReactNode };

function createSection(title: string, versions: VersionSummary[], action?: ReactNode): InboxItem[] {
  if (versions.length === 0) return [];
  return [{ id: title, sectionTitle: title, detail: action ?? versions.length }, ...versions];
}

export function ReviewInbox(filter: VersionFilter) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const actor = useActor();
  const offlineReason = useOfflineReason();
  const inReviewQuery = useVersionsByStatusQuery('in_review', filter);
  const returnedQuery = useVersionsByStatusQuery('changes_requested', filter);

  const inReview = inReviewQuery.data ?? [];
  const decidable = inReview.filter((version) => canDecide(version, actor));
  const undecidable = inReview.filter((version) => !canDecide(version, actor));
  const bulkApproval = useBulkApproval(decidable);
  const { isSelecting, selectedCount, setSelection } = bulkApproval;
  // The second list begins once the first has no more pages.
  const hasAllInReview = inReviewQuery.isSuccess && !inReviewQuery.hasNextPage;

  const selectButton = (
    <Button
      variant="link"
      size="small"
      className="-my-2"
      label={isSelecting ? t`Select all` : t({ message: 'Select', comment: 'Verb.' })}
      onPress={() => setSelection(isSelecting ? decidable : [])}
    />
  );
  const items = [
    ...createSection(
      t`Waiting for you`,
      decidable,
      decidable.length > 1 ? selectButton : undefined,
    ),
    ...createSection(t`Waiting for a reviewer`, undecidable),
    ...createSection(t`Waiting for the author`, (hasAllInReview && returnedQuery.data) || []),
  ];

  function renderItem(item: InboxItem) {
    if ('sectionTitle' in item)
      return <SectionHeader title={item.sectionTitle} detail={item.detail} />;
    const toggle = canDecide(item, actor) ? () => bulkApproval.toggleVersion(item) : undefined;
    return isSelecting && toggle ? (
      <ReviewRow version={item} isSelected={bulkApproval.isSelected(item)} onPress={toggle} />
    ) : (
      <ReviewRow
        version={item}
        onLongPress={toggle}
        onPress={() => navigation.navigate('VersionEditor', { versionId: item.id })}
      />
    );
  }

  const isFiltered = Boolean(filter.brandId ?? filter.connectionId);
  return (
    <>
      <List
        query={
          hasAllInReview && (returnedQuery.data || inReview.length === 0)
            ? returnedQuery
            : inReviewQuery
        }
        items={items}
        getKey={(item) => item.id}
        getItemType={(item) => ('sectionTitle' in item ? 'header' : 'row')}
        renderItem={renderItem}
        onRefresh={() => Promise.all([inReviewQuery.refetch(), returnedQuery.refetch()])}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={isFiltered ? t`No matches` : t`Nothing to review`}
            message={
              isFiltered ? t`Try another search or filter.` : t`Submitted versions appear here.`
            }
          />
        }
      />
      {isSelecting && (
        <Footer note={offlineReason}>
          <Button label={t`Cancel`} variant="secondary" onPress={() => setSelection(null)} />
          <Button
            label={t`Approve (${selectedCount})`}
            icon="checkmark"
            isDisabled={selectedCount === 0 || Boolean(offlineReason)}
            isLoading={bulkApproval.isApproving}
            onPress={bulkApproval.approveSelection}
          />
        </Footer>
      )}
    </>
  );
}
