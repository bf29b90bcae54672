import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type BrandDetail,
  MAX_COUNTED_CAMPAIGNS,
  type Product,
} from '@yonkoma/domain/brands/schemas';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import { useState } from 'react';
import { View } from 'react-native';

import { BrandKit, isKitEmpty } from '@/components/brands/brand-kit';
import { BrandLogo } from '@/components/brands/brand-logo';
import { LogoNotice } from '@/components/brands/logo-notice';
import { ProductRow } from '@/components/brands/product-row';
import { MediaGrid } from '@/components/media/media-grid';
import {
  Button,
  Footer,
  Header,
  IconButton,
  List,
  Row,
  Screen,
  Section,
  SectionHeader,
  Sheet,
  Text,
  useSheet,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useBrandDetailQuery } from '@/hooks/query/brands';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { joinFacts } from '@/i18n/join-facts';
import type { ScreenProps } from '@/navigation/param-lists';

function BrandSummary({ brand, onEdit }: { brand: BrandDetail; onEdit: (() => void) | undefined }) {
  const { t } = useLingui();
  const { campaignCount } = brand;
  const productCount = brand.products.length;
  const counts = [
    campaignCount < MAX_COUNTED_CAMPAIGNS
      ? plural(campaignCount, { one: '# campaign', other: '# campaigns' })
      : plural(campaignCount, { one: '#+ campaign', other: '#+ campaigns' }),
    plural(productCount, { one: '# product', other: '# products' }),
  ];
  return (
    <>
      {brand.logoAssetId && <LogoNotice logoAssetId={brand.logoAssetId} onReplace={onEdit} />}
      <Section isPadded>
        <View className="flex-row items-center gap-3.5">
          <BrandLogo brand={brand} size={60} />
          <View className="flex-1">
            <Text role="heading" variant="title">
              {brand.name}
            </Text>
            <Text variant="meta" color="textTertiary">
              {joinFacts(counts)}
            </Text>
          </View>
        </View>
      </Section>
      {isKitEmpty(brand) ? (
        <Section>
          <Row
            title={t`This kit is empty`}
            subtitle={t`Colors, fonts and tone of voice`}
            icon="color-palette-outline"
            onPress={onEdit}
          />
        </Section>
      ) : (
        <BrandKit brand={brand} />
      )}
      <SectionHeader title={t`Products`} variant="plain" />
    </>
  );
}

export function BrandDetailScreen({ navigation, route }: ScreenProps<'BrandDetail'>) {
  const { brandId } = route.params;
  const { t } = useLingui();
  const query = useBrandDetailQuery(brandId);
  const canManage = usePermission('manage');
  const offlineReason = useOfflineReason();
  const productSheet = useSheet();
  const [shownProduct, setShownProduct] = useState<Product>();
  const brand = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const isEditable = canManage && offlineReason === undefined;
  const editBrand = () => navigation.navigate('BrandEditor', { brandId });

  function openProduct(product: Product): void {
    if (isEditable) return navigation.navigate('ProductEditor', { brandId, productId: product.id });
    setShownProduct(product);
    productSheet.open();
  }

  return (
    <Screen>
      <Header
        title={t`Brand`}
        end={
          canManage &&
          brand && (
            <IconButton
              icon="create-outline"
              accessibilityLabel={t`Edit brand`}
              isDisabled={!isEditable}
              onPress={editBrand}
            />
          )
        }
      />
      <List<Product>
        query={query}
        items={brand?.products ?? []}
        header={brand && <BrandSummary brand={brand} onEdit={isEditable ? editBrand : undefined} />}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <ProductRow product={product} onPress={() => openProduct(product)} />
        )}
        empty={<Row title={t`No products yet`} titleColor="textTertiary" />}
      />
      {canManage && brand && (
        <Footer note={offlineReason}>
          <Button
            label={t`Add product`}
            icon="add"
            isDisabled={!isEditable}
            onPress={() => navigation.navigate('ProductEditor', { brandId })}
          />
        </Footer>
      )}
      {shownProduct && (
        <Sheet {...productSheet.sheetProps} title={shownProduct.name} isPadded>
          <MediaGrid assetIds={shownProduct.assetIds} />
          <Text selectable>{shownProduct.description}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
