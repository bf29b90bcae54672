import { BrandDetailScreen } from '@/screens/brands/brand-detail-screen';
import { BrandEditorScreen } from '@/screens/brands/brand-editor-screen';
import { BrandsScreen } from '@/screens/brands/brands-screen';
import { ProductEditorScreen } from '@/screens/brands/product-editor-screen';
import { AssetDetailScreen } from '@/screens/library/asset-detail-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { MediaViewerScreen } from '@/screens/library/media-viewer-screen';

import type { RouteTable } from '../route-table';

export type MediaParamList = {
  Library: undefined;
  AssetDetail: { assetId: string };
  MediaViewer: { assetIds: string[]; initialIndex: number; altTexts?: Record<string, string> };
  Brands: undefined;
  BrandDetail: { brandId: string };
  BrandEditor: { brandId: string } | undefined;
  ProductEditor: { brandId: string; productId?: string };
};

export const mediaRoutes: RouteTable<MediaParamList> = {
  Library: { component: LibraryScreen },
  AssetDetail: { component: AssetDetailScreen },
  MediaViewer: { component: MediaViewerScreen, presentation: 'fullScreenModal' },
  Brands: { component: BrandsScreen },
  BrandDetail: { component: BrandDetailScreen },
  BrandEditor: { component: BrandEditorScreen, presentation: 'modal' },
  ProductEditor: { component: ProductEditorScreen, presentation: 'modal' },
};
