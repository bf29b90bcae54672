import { useLingui } from '@lingui/react/macro';
import type { Locale } from '@yonkoma/domain/common/locales';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { CheckRow, NoMatchState, SearchField, Sheet, type SheetProps } from '@/components/ui';
import { LANGUAGES, searchLanguages } from '@/i18n/languages';

interface LanguageListProps {
  value: Locale;
  onChange: (locale: Locale) => void;
}

function LanguageList({ value, onChange }: LanguageListProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const [pinnedLocale] = useState(value);
  const matches = searchLanguages(search);
  const locales = new Set(matches.includes(pinnedLocale) ? [pinnedLocale, ...matches] : matches);
  return (
    <>
      <SearchField
        label={t`Search languages`}
        value={search}
        onChangeText={setSearch}
        className="px-4 py-2"
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {[...locales].map((locale) => (
          <CheckRow
            key={locale}
            role="radio"
            title={LANGUAGES[locale].nativeName}
            value={locale === value}
            onValueChange={() => onChange(locale)}
          />
        ))}
        {locales.size === 0 && <NoMatchState onClear={() => setSearch('')} />}
      </ScrollView>
    </>
  );
}

export function LanguageSheet({
  value,
  onChange,
  ...sheetProps
}: LanguageListProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Language`} isFullHeight {...sheetProps}>
      <LanguageList
        value={value}
        onChange={(locale) => {
          sheetProps.onClose();
          onChange(locale);
        }}
      />
    </Sheet>
  );
}
