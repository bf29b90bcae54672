import { useLingui } from '@lingui/react/macro';
import { MAX_NAME_LENGTH } from '@yonkoma/domain/common/limits';
import { useState } from 'react';

import { AddLinkSheet } from '@/components/media/add-link-sheet';
import { AssetFilterBar } from '@/components/media/asset-filter-bar';
import { AssetGrid } from '@/components/media/asset-grid';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  IconButton,
  NoMatchState,
  Screen,
  SearchField,
  useSheet,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import type { AssetFilter } from '@/hooks/query/assets';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { usePickAndUpload } from '@/hooks/use-uploads';
import type { ScreenProps } from '@/navigation/param-lists';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { t } = useLingui();
  const canEdit = usePermission('edit');
  const offlineReason = useOfflineReason();
  const pickAndUpload = usePickAndUpload();
  const linkSheet = useSheet();
  const [filter, setFilter] = useState<AssetFilter>({});
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim()) || undefined;
  const { brandId, kind } = filter;

  function clearFilters(): void {
    setFilter({});
    setSearchText(null);
  }

  /** A new asset takes the selected brand; the other filters are cleared because they could hide it. */
  function showNewAssets(): void {
    setFilter({ brandId });
    setSearchText(null);
  }

  function upload(): void {
    showNewAssets();
    pickAndUpload({ brandId, isGridVisible: () => navigation.isFocused() });
  }

  return (
    <Screen>
      <Header
        title={t`Library`}
        subtitle={t`Uploads are kept for 180 days`}
        hasBorder={false}
        end={
          searchText === null ? (
            <IconButton
              icon="search-outline"
              accessibilityLabel={t`Search`}
              onPress={() => setSearchText('')}
            />
          ) : (
            <IconButton
              icon="close"
              accessibilityLabel={t`Close search`}
              onPress={() => setSearchText(null)}
            />
          )
        }
      />
      {searchText !== null && (
        <SearchField
          label={t`Search the Library`}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          className="mx-4 mt-1"
        />
      )}
      <AssetFilterBar filter={filter} onChange={setFilter} />
      <AssetGrid
        filter={{ brandId, kind, search }}
        onPressAsset={({ id }) => navigation.navigate('AssetDetail', { assetId: id })}
        empty={
          brandId || kind || search ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="images-outline"
              title={t`Your Library is empty`}
              message={
                canEdit
                  ? t`Upload photos and videos, or add a link.`
                  : t`Your team’s photos, videos and links will show here.`
              }
            />
          )
        }
      />
      {canEdit && (
        <Footer note={offlineReason}>
          <Button
            label={t`Add link`}
            icon="link-outline"
            variant="secondary"
            isDisabled={offlineReason !== undefined}
            onPress={linkSheet.open}
          />
          <Button
            label={t`Upload`}
            icon="cloud-upload-outline"
            isDisabled={offlineReason !== undefined}
            onPress={upload}
          />
        </Footer>
      )}
      <AddLinkSheet {...linkSheet.sheetProps} brandId={brandId} onAdded={showNewAssets} />
    </Screen>
  );
}
