import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { List, mergeClasses, Skeleton, SkeletonGroup } from '@/components/ui';
import { type AssetFilter, useAssetsQuery } from '@/hooks/query/assets';
import { useNow } from '@/hooks/use-now';
import { useUploadQueue } from '@/hooks/use-uploads';
import type { PendingUpload } from '@/lib/uploads/upload-queue';
import { useTheme } from '@/theme/theme';

import { AssetTile, type TileSelection } from './asset-tile';
import { FailedUploadRow } from './failed-upload-row';
import { UploadTile } from './upload-tile';

const COLUMN_INDEXES = [0, 1, 2];
const SKELETON_ROW_INDEXES = [0, 1, 2, 3];

type Cell = Asset | PendingUpload;

interface CellRow {
  key: string;
  cells: Cell[];
}

/** Each row is one list item, because FlashList's own columns do not mirror with the layout. */
function splitIntoRows(cells: Cell[]): CellRow[] {
  const columnCount = COLUMN_INDEXES.length;
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, index) => ({
    key: String(index),
    cells: cells.slice(index * columnCount, (index + 1) * columnCount),
  }));
}

function GridRow({ renderCell }: { renderCell: (columnIndex: number) => ReactNode }) {
  const { isManga } = useTheme();
  return (
    <View className={mergeClasses('flex-row gap-2 pb-2 pt-1', isManga ? 'px-3' : 'px-4')}>
      {COLUMN_INDEXES.map((columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

function GridSkeleton() {
  const renderCell = () => (
    <View className="gap-1.5">
      <Skeleton className="aspect-square rounded-lg" />
      <Skeleton className="h-3 w-2/3" />
    </View>
  );
  return (
    <SkeletonGroup>
      {SKELETON_ROW_INDEXES.map((rowIndex) => (
        <GridRow key={rowIndex} renderCell={renderCell} />
      ))}
    </SkeletonGroup>
  );
}

interface AssetGridProps {
  filter: AssetFilter;
  onPressAsset: (asset: Asset) => void;
  getSelection?: (asset: Asset) => TileSelection;
  empty: ReactNode;
}

/** The workspace's assets, after the uploads that are on their way. */
export function AssetGrid({ filter, onPressAsset, getSelection, empty }: AssetGridProps) {
  const query = useAssetsQuery(filter);
  const { uploads, start, cancel } = useUploadQueue();
  const now = useNow();
  const assets = query.data ?? [];
  const pendingUploads = uploads.filter((upload) => !assets.some(({ id }) => id === upload.id));
  const failedUploads = pendingUploads.filter(({ error }) => error !== null);
  const activeUploads = pendingUploads.filter(({ error }) => error === null);

  function renderCell(cell: Cell | undefined) {
    if (!cell) return null;
    if ('file' in cell) return <UploadTile upload={cell} onCancel={() => cancel(cell.id)} />;
    return (
      <AssetTile
        asset={cell}
        now={now}
        selection={getSelection?.(cell)}
        onPress={() => onPressAsset(cell)}
      />
    );
  }

  return (
    <List<CellRow>
      query={query}
      items={splitIntoRows([...activeUploads, ...assets])}
      getKey={(row) => row.key}
      renderItem={(row) => (
        <GridRow renderCell={(columnIndex) => renderCell(row.cells[columnIndex])} />
      )}
      header={
        <View className={failedUploads.length > 0 ? 'pb-2' : undefined}>
          {failedUploads.map((upload) => (
            <FailedUploadRow
              key={upload.id}
              upload={upload}
              onRetry={() => start(upload)}
              onDismiss={() => cancel(upload.id)}
            />
          ))}
        </View>
      }
      skeleton={<GridSkeleton />}
      empty={empty}
    />
  );
}
