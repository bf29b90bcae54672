import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { formatHashtags, formatProductText } from '@yonkoma/domain/brands/kit-text';
import type { BrandDetail, Product } from '@yonkoma/domain/brands/schemas';

import type { Insertion } from '@/components/media/insertion';
import {
  EmptyState,
  Icon,
  QueryBoundary,
  Row,
  Section,
  Sheet,
  type SheetProps,
  showToast,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { usePermission } from '@/contexts/workspace';
import { useFetchAssets } from '@/hooks/query/assets';
import { useBrandDetailQuery } from '@/hooks/query/brands';
import { getErrorMessage } from '@/i18n/errors';

import { ProductRow } from './product-row';

interface KitProps {
  onInsert: (insertion: Insertion) => void;
  onEdit: (() => void) | undefined;
}

function KitSections({ brand, onInsert, onEdit }: KitProps & { brand: BrandDetail }) {
  const { t } = useLingui();
  const { clock } = useDeviceServices();
  const fetchAssets = useFetchAssets();
  const { toneNotes, hashtagGroups, products } = brand;
  const insertIcon = <Icon name="add-circle-outline" size={24} color="accentText" />;

  async function insertProduct(product: Product): Promise<void> {
    try {
      const assets = await fetchAssets(product.assetIds);
      onInsert({
        text: formatProductText(product),
        assets: assets.filter((asset) => !isAssetExpired(asset, clock.now())),
      });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'danger' });
    }
  }

  if (toneNotes === '' && hashtagGroups.length === 0 && products.length === 0) {
    return (
      <EmptyState
        icon="pricetag-outline"
        title={t`This kit is empty`}
        message={t`The owner can add a tone of voice, hashtags and products.`}
        action={onEdit && { label: t`Edit brand`, variant: 'secondary', onPress: onEdit }}
      />
    );
  }
  return (
    <>
      {toneNotes !== '' && (
        <Section title={t`Tone of voice`} variant="plain" isPadded>
          <Text>{toneNotes}</Text>
        </Section>
      )}
      {hashtagGroups.length > 0 && (
        <Section title={t`Hashtag groups`} detail={t`Tap to insert`} variant="plain">
          {hashtagGroups.map(({ name, hashtags }, index) => (
            <Row
              key={index}
              title={name}
              subtitle={formatHashtags(hashtags)}
              trailing={insertIcon}
              onPress={() => onInsert({ text: formatHashtags(hashtags), assets: [] })}
            />
          ))}
        </Section>
      )}
      {products.length > 0 && (
        <Section title={t`Products`} detail={t`Tap to insert`} variant="plain">
          {products.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              trailing={insertIcon}
              onPress={() => void insertProduct(product)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

interface BrandKitSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  brandId: string | null;
  onInsert: (insertion: Insertion) => void;
}

export function BrandKitSheet({ isOpen, onClose, brandId, onInsert }: BrandKitSheetProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canManage = usePermission('manage');
  // Loaded with the editor, so that the kit is also there offline.
  const query = useBrandDetailQuery(brandId);

  function insertAndClose(insertion: Insertion): void {
    onClose();
    onInsert(insertion);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={query.data?.name ?? t`Brand kit`}>
      {brandId === null ? (
        <EmptyState
          icon="pricetag-outline"
          title={t`No brand`}
          message={t`Choose a brand in the campaign’s idea to use its tone of voice, hashtags and products.`}
        />
      ) : (
        <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {(brand) => (
            <KitSections
              brand={brand}
              onInsert={insertAndClose}
              onEdit={canManage ? () => navigation.navigate('BrandDetail', { brandId }) : undefined}
            />
          )}
        </QueryBoundary>
      )}
    </Sheet>
  );
}
