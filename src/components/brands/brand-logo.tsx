import type { Brand } from '@yonkoma/domain/brands/schemas';
import { View } from 'react-native';

import { AssetImage } from '@/components/media/asset-image';
import { Avatar } from '@/components/ui';
import { useTheme } from '@/theme/theme';

interface BrandLogoProps {
  brand: Pick<Brand, 'id' | 'name' | 'logoAssetId'>;
  size: number;
}

/** The logo in a circle, or the brand's initial when it has none that loads. */
export function BrandLogo({ brand, size }: BrandLogoProps) {
  const { isManga } = useTheme();
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-surface"
      style={{ width: size, height: size }}
    >
      <AssetImage
        assetId={brand.logoAssetId}
        fallback={<Avatar name={brand.name} id={brand.id} size={size} />}
      />
      {isManga && <View className="absolute inset-0 rounded-full border-[1.5px] border-text" />}
    </View>
  );
}
