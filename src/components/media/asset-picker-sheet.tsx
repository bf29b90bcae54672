import { useLingui } from '@lingui/react/macro';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import { MAX_ASSETS_PER_VERSION, MAX_NAME_LENGTH } from '@yonkoma/domain/common/limits';
import { useState } from 'react';

import { BrandFilter } from '@/components/brands/brand-filter';
import {
  Button,
  EmptyState,
  Footer,
  IconButton,
  NoMatchState,
  SearchField,
  Sheet,
  type SheetProps,
  useSheet,
} from '@/components/ui';
import type { AssetFilter } from '@/hooks/query/assets';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useNow } from '@/hooks/use-now';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { usePickAndUpload } from '@/hooks/use-uploads';
import { playHaptic } from '@/theme/haptics';

import { AddLinkSheet } from './add-link-sheet';
import { AssetGrid } from './asset-grid';
import type { TileSelection } from './asset-tile';
import type { Insertion } from './insertion';

interface PickerGridProps {
  onPressAsset: (asset: Asset) => void;
  getSelection: (asset: Asset) => TileSelection;
}

function PickerGrid(gridProps: PickerGridProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const [brandId, setBrandId] = useState<string>();
  const filter: AssetFilter = { brandId, search: useDebouncedValue(search.trim()) || undefined };
  const clearFilter = () => {
    setSearch('');
    setBrandId(undefined);
  };
  return (
    <>
      <SearchField
        label={t`Search the Library`}
        value={search}
        onChangeText={setSearch}
        maxLength={MAX_NAME_LENGTH}
        className="mx-4 mb-1 mt-3"
      />
      <BrandFilter brandId={brandId} onChange={setBrandId} />
      <AssetGrid
        {...gridProps}
        filter={filter}
        empty={
          filter.search || brandId ? (
            <NoMatchState onClear={clearFilter} />
          ) : (
            <EmptyState
              icon="images-outline"
              title={t`Your Library is empty`}
              message={t`Upload photos and videos, or add a link.`}
            />
          )
        }
      />
    </>
  );
}

interface AssetPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  attachedIds: string[];
  /** `text` holds the address of each chosen link to a page, which has nothing to attach. */
  onInsert: (insertion: Insertion) => void;
  /** Offers only images, and one at a time, as for a logo. */
  isSingleImage?: boolean;
}

export function AssetPickerSheet({
  isOpen,
  onClose,
  attachedIds,
  onInsert,
  isSingleImage,
}: AssetPickerSheetProps) {
  const { t } = useLingui();
  const now = useNow();
  const offlineReason = useOfflineReason();
  const pickAndUpload = usePickAndUpload();
  const linkSheet = useSheet();
  const [selectedAssets, setSelectedAssets] = useState<Asset[]>([]);
  const maxCount = isSingleImage ? 1 : MAX_ASSETS_PER_VERSION - attachedIds.length;
  const selectedCount = selectedAssets.length;
  const pageLinks = selectedAssets.filter((asset) => getMediaKind(asset) === null);

  const isUsable = (asset: Asset) =>
    !isAssetExpired(asset, now) && (!isSingleImage || getMediaKind(asset) === 'image');

  function selectAsset(asset: Asset): void {
    if (!isUsable(asset)) return;
    setSelectedAssets((assets) =>
      isSingleImage
        ? [asset]
        : [...assets.filter(({ id }) => id !== asset.id), asset].slice(0, maxCount),
    );
  }

  function toggleAsset(asset: Asset): void {
    playHaptic('selection');
    const otherAssets = selectedAssets.filter(({ id }) => id !== asset.id);
    if (otherAssets.length < selectedCount) setSelectedAssets(otherAssets);
    else selectAsset(asset);
  }

  function getSelection(asset: Asset): TileSelection {
    if (attachedIds.includes(asset.id)) return 'attached';
    const index = selectedAssets.findIndex(({ id }) => id === asset.id);
    if (index >= 0) return index + 1;
    const hasRoom = isSingleImage || selectedCount < maxCount;
    return hasRoom && isUsable(asset) ? 'unselected' : 'unavailable';
  }

  function close(): void {
    setSelectedAssets([]);
    onClose();
  }

  function insertSelection(): void {
    close();
    onInsert({
      text: pageLinks.map(({ sourceUrl }) => sourceUrl).join('\n'),
      assets: selectedAssets.filter((asset) => !pageLinks.includes(asset)),
    });
  }

  const upload = () =>
    pickAndUpload({
      kinds: isSingleImage ? ['image'] : undefined,
      selectionLimit: Math.max(maxCount, 1),
      onUploaded: selectAsset,
    });

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title={t`Library`}
        isFullHeight
        end={
          <IconButton
            icon="link-outline"
            accessibilityLabel={t`Add link`}
            isDisabled={offlineReason !== undefined}
            onPress={linkSheet.open}
          />
        }
        footer={
          <Footer
            note={pageLinks.length > 0 ? t`A link to a page goes into the text.` : offlineReason}
          >
            <Button
              label={t({ message: 'Upload', comment: 'Verb.' })}
              icon="cloud-upload-outline"
              variant="secondary"
              isDisabled={offlineReason !== undefined}
              onPress={upload}
            />
            <Button
              label={selectedCount > 1 ? t`Add (${selectedCount})` : t`Add`}
              isDisabled={selectedCount === 0}
              onPress={insertSelection}
            />
          </Footer>
        }
      >
        <PickerGrid onPressAsset={toggleAsset} getSelection={getSelection} />
      </Sheet>
      <AddLinkSheet {...linkSheet.sheetProps} onAdded={selectAsset} />
    </>
  );
}
