import { useLingui } from '@lingui/react/macro';
import type { Brand } from '@yonkoma/domain/brands/schemas';
import { View } from 'react-native';

import { BrandLogo } from '@/components/brands/brand-logo';
import { ColorSwatch } from '@/components/brands/color-swatch';
import { Button, EmptyState, Footer, Header, List, Row, Screen } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useBrandsQuery } from '@/hooks/query/brands';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { ScreenProps } from '@/navigation/param-lists';

const VISIBLE_COLOR_COUNT = 8;

function BrandRow({ brand, onPress }: { brand: Brand; onPress: () => void }) {
  return (
    <Row title={brand.name} leading={<BrandLogo brand={brand} size={52} />} onPress={onPress}>
      {brand.colors.length > 0 && (
        <View className="mt-1.5 flex-row gap-1">
          {brand.colors.slice(0, VISIBLE_COLOR_COUNT).map((color, index) => (
            <ColorSwatch key={index} color={color} className="size-5 rounded-full" />
          ))}
        </View>
      )}
    </Row>
  );
}

export function BrandsScreen({ navigation }: ScreenProps<'Brands'>) {
  const { t } = useLingui();
  const query = useBrandsQuery();
  const canManage = usePermission('manage');
  const offlineReason = useOfflineReason();
  return (
    <Screen>
      <Header title={t`Brands`} />
      <List
        query={query}
        getKey={(brand) => brand.id}
        renderItem={(brand) => (
          <BrandRow
            brand={brand}
            onPress={() => navigation.navigate('BrandDetail', { brandId: brand.id })}
          />
        )}
        empty={
          <EmptyState
            icon="color-palette-outline"
            title={t`No brands yet`}
            message={
              canManage
                ? t`Keep each brand’s colors, fonts, tone and products at hand while you write.`
                : t`The owner can add brands.`
            }
          />
        }
      />
      {canManage && (
        <Footer note={offlineReason}>
          <Button
            label={t`Add brand`}
            icon="add"
            isDisabled={offlineReason !== undefined}
            onPress={() => navigation.navigate('BrandEditor')}
          />
        </Footer>
      )}
    </Screen>
  );
}
