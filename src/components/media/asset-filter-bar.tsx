import { useLingui } from '@lingui/react/macro';
import type { AssetKind } from '@yonkoma/domain/assets/schemas';

import { BrandFilter } from '@/components/brands/brand-filter';
import { Chip, type Option, OptionSheet, useSheet } from '@/components/ui';
import type { AssetFilter } from '@/hooks/query/assets';

interface AssetFilterBarProps {
  filter: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

export function AssetFilterBar({ filter, onChange }: AssetFilterBarProps) {
  const { t } = useLingui();
  const kindSheet = useSheet();
  const kindTitle = t({ message: 'Type', comment: 'Noun: photo, video or link.' });
  const options: Option<AssetKind | undefined>[] = [
    { value: undefined, label: t`All`, icon: 'grid-outline' },
    { value: 'image', label: t`Photos`, icon: 'image-outline' },
    { value: 'video', label: t`Videos`, icon: 'videocam-outline' },
    { value: 'link', label: t`Links`, icon: 'link-outline' },
  ];
  const kindLabel = filter.kind && options.find(({ value }) => value === filter.kind)?.label;
  return (
    <>
      <BrandFilter
        brandId={filter.brandId}
        onChange={(brandId) => onChange({ ...filter, brandId })}
        end={
          <Chip
            label={kindLabel ?? kindTitle}
            hasMenu
            isSelected={filter.kind !== undefined}
            onPress={kindSheet.open}
          />
        }
      />
      <OptionSheet
        {...kindSheet.sheetProps}
        title={kindTitle}
        options={options}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </>
  );
}
