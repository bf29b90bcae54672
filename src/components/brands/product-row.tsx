import { plural } from '@lingui/core/macro';
import type { Product } from '@yonkoma/domain/brands/schemas';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { Row, type RowProps, Text } from '@/components/ui';
import { joinFacts } from '@/i18n/join-facts';

export function ProductRow({
  product,
  ...rowProps
}: { product: Product } & Pick<RowProps, 'onPress' | 'trailing' | 'isDisabled'>) {
  const assetCount = product.assetIds.length;
  const assetCountText =
    assetCount > 0 && plural({ count: assetCount }, { one: '# asset', other: '# assets' });
  const summary = joinFacts([product.description.replace(/\s+/g, ' '), assetCountText]);
  return (
    <Row
      title={product.name}
      subtitle={
        summary ? (
          <Text variant="meta" color="textTertiary" numberOfLines={2}>
            {summary}
          </Text>
        ) : undefined
      }
      leading={<AssetThumbnail assetId={product.assetIds[0] ?? null} size={48} />}
      {...rowProps}
    />
  );
}
