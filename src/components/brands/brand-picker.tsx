import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Chip, IconCircle, type Option, OptionSheet, useSheet } from '@/components/ui';
import { useBrandsQuery } from '@/hooks/query/brands';

import { BrandLogo } from './brand-logo';

interface BrandPickerProps {
  brandId: string | null;
  /** True when `brandId` is the user's own choice and not the record's saved value. */
  isUnsaved: boolean;
  onChange: (brandId: string | null) => void;
}

/** A chip that chooses one brand or none. It is absent while the workspace has no brands. */
export function BrandPicker({ brandId, isUnsaved, onChange }: BrandPickerProps) {
  const { t } = useLingui();
  const { data: brands = [], isSuccess } = useBrandsQuery();
  const sheet = useSheet();
  const selectedBrand = brands.find(({ id }) => id === brandId);

  // A restored form can name a brand that has since been deleted, and its save would be refused.
  const isChoiceDeleted = isUnsaved && isSuccess && brandId !== null && !selectedBrand;
  useEffect(() => {
    if (isChoiceDeleted) onChange(null);
  }, [isChoiceDeleted, onChange]);

  if (brands.length === 0) return null;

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
