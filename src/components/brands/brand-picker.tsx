import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Chip, IconCircle, type Option, OptionSheet, useSheet } from '@/components/ui';
import { useBrandsQuery } from '@/hooks/query/brands';

import { BrandLogo } from './brand-logo';

interface BrandPickerProps {
  brandId: string | null;
  onChange: (brandId: string | null) => void;
}

/** A chip that chooses one brand or none. It is absent while the workspace has no brands. */
export function BrandPicker({ brandId, onChange }: BrandPickerProps) {
  const { t } = useLingui();
  const { data: brands = [] } = useBrandsQuery();
  const sheet = useSheet();
  if (brands.length === 0) return null;

  const selectedBrand = brands.find(({ id }) => id === brandId);
  const brandName = selectedBrand?.name ?? t`No brand`;
  const options: Option<string | null>[] = [
    { value: null, label: t`No brand`, leading: <IconCircle icon="remove" /> },
    ...brands.map((brand) => ({
      value: brand.id,
      label: brand.name,
      leading: <BrandLogo brand={brand} size={36} />,
    })),
  ];
  return (
    <View className="flex-row">
      <Chip
        label={brandName}
        accessibilityLabel={t`Brand: ${brandName}`}
        hasMenu
        leading={selectedBrand && <BrandLogo brand={selectedBrand} size={22} />}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t`Brand`}
        options={options}
        value={selectedBrand?.id ?? null}
        onChange={onChange}
      />
    </View>
  );
}
