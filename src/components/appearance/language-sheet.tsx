import { useLingui } from '@lingui/react/macro';
import { type Locale, LOCALES } from '@yonkoma/domain/common/locales';

import { OptionSheet } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/i18n/languages';

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: Locale;
  onChange: (locale: Locale) => void;
}

export function LanguageSheet(props: LanguageSheetProps) {
  const { t } = useLingui();
  return <OptionSheet title={t`Language`} options={LANGUAGE_OPTIONS} {...props} />;
}
