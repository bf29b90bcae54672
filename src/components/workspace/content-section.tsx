import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { BrandLogo } from '@/components/brands/brand-logo';
import { AssetImage } from '@/components/media/asset-image';
import { Icon, ListItem, Row, Section, Text } from '@/components/ui';
import { useAssetsQuery } from '@/hooks/query/assets';
import { useBrandsQuery } from '@/hooks/query/brands';
import { useTheme } from '@/theme/theme';

import { OverlappingIcons } from './overlapping-icons';

const PREVIEW_INDEXES = [0, 1, 2, 3];

function LibraryRow() {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const navigation = useNavigation();
  const { data: assets = [], hasNextPage } = useAssetsQuery({});
  const openLibrary = () => navigation.navigate('Library');
  if (assets.length === 0)
    return <Row title={t`Library`} icon="images-outline" onPress={openLibrary} />;

  const count = assets.length;
  const countText = hasNextPage
    ? plural(count, { one: '#+ asset', other: '#+ assets' })
    : plural(count, { one: '# asset', other: '# assets' });
  return (
    <ListItem
      accessibilityLabel={`${t`Library`}, ${countText}`}
      onPress={openLibrary}
      className="gap-3 py-4"
    >
      <View className="flex-row items-center gap-3">
        <Icon name="images-outline" size={22} />
        <Text
          variant={isManga ? 'rowTitle' : 'input'}
          weight={isManga ? undefined : 'medium'}
          className="flex-1"
        >
          {t`Library`}
        </Text>
        <Text color="textTertiary">{countText}</Text>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </View>
      <View aria-hidden className="ms-[34px] flex-row gap-1.5">
        {PREVIEW_INDEXES.map((index) => (
          <View key={index} className="aspect-square flex-1 overflow-hidden rounded-lg">
            {assets[index] && <AssetImage assetId={assets[index].id} />}
          </View>
        ))}
      </View>
    </ListItem>
  );
}

export function ContentSection() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { data: brands = [] } = useBrandsQuery();
  return (
    <Section title={t`Content`}>
      <LibraryRow />
      <Row
        title={t`Brands`}
        icon="color-palette-outline"
        trailing={
          <OverlappingIcons>
            {brands.map((brand) => (
              <BrandLogo key={brand.id} brand={brand} size={28} />
            ))}
          </OverlappingIcons>
        }
        hasChevron
        onPress={() => navigation.navigate('Brands')}
      />
    </Section>
  );
}
