import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { useBrandsQuery } from '@/hooks/query/brands';

import { BrandLogo } from './brand-logo';

interface BrandFilterProps {
  /** Undefined for all brands. */
  brandId: string | undefined;
  onChange: (brandId: string | undefined) => void;
  /** Another filter's chip, which stays in view. */
  end?: ReactNode;
}

export function BrandFilter({ brandId, onChange, end }: BrandFilterProps) {
  const { t } = useLingui();
  const { data: brands } = useBrandsQuery();

  // A deleted brand has no chip, so its filter would hide everything with nothing to show why.
  const isBrandDeleted = brandId !== undefined && brands?.every(({ id }) => id !== brandId);
  useEffect(() => {
    if (isBrandDeleted) onChange(undefined);
  }, [isBrandDeleted, onChange]);

  if (!brands?.length) return end ? <ChipRow>{end}</ChipRow> : null;
  return (
    <ChipRow end={end}>
      <Chip
        label={t`All`}
        accessibilityLabel={t`All brands`}
        isSelected={brandId === undefined}
        onPress={() => onChange(undefined)}
      />
      {brands.map((brand) => (
        <Chip
          key={brand.id}
          label={brand.name}
          leading={<BrandLogo brand={brand} size={22} />}
          isSelected={brand.id === brandId}
          onPress={() => onChange(brand.id === brandId ? undefined : brand.id)}
        />
      ))}
    </ChipRow>
  );
}
