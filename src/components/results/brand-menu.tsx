import { useLingui } from '@lingui/react/macro';

import { BrandLogo } from '@/components/brands/brand-logo';
import { Chip, IconCircle, OptionSheet, useSheet } from '@/components/ui';
import { useBrand, useBrandsQuery } from '@/hooks/query/brands';

interface BrandMenuProps {
  brandId: string | undefined;
  onChange: (brandId: string | undefined) => void;
}

export function BrandMenu({ brandId, onChange }: BrandMenuProps) {
  const { t } = useLingui();
  const sheet = useSheet();
  const brands = useBrandsQuery().data ?? [];
  const selectedBrand = useBrand(brandId);
  if (brands.length === 0) return null;
  const options = [
    { value: undefined, label: t`All brands`, leading: <IconCircle icon="apps-outline" /> },
    ...brands.map((brand) => ({
      value: brand.id,
      label: brand.name,
      leading: <BrandLogo brand={brand} size={36} />,
    })),
  ];
  return (
    <>
      <Chip label={selectedBrand?.name ?? t`All brands`} hasMenu onPress={sheet.open} />
      <OptionSheet
        title={t`Brand`}
        options={options}
        value={brandId}
        onChange={onChange}
        {...sheet.sheetProps}
      />
    </>
  );
}
