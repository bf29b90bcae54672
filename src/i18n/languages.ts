import { type Locale, LOCALES } from '@yonkoma/domain/common/locales';

import type { Script } from '@/theme/fonts';

interface Language {
  nativeName: string;
  /** Lets the search find a language whose script the keyboard lacks. */
  englishName: string;
  script: Script;
}

export const LANGUAGES: Record<Locale, Language> = {
  en: { nativeName: 'English', englishName: 'English', script: 'latin' },
  ja: { nativeName: '日本語', englishName: 'Japanese', script: 'japanese' },
  ko: { nativeName: '한국어', englishName: 'Korean', script: 'hangul' },
  'zh-Hans': { nativeName: '简体中文', englishName: 'Simplified Chinese', script: 'han' },
  'zh-Hant': { nativeName: '繁體中文', englishName: 'Traditional Chinese', script: 'han' },
  th: { nativeName: 'ไทย', englishName: 'Thai', script: 'thai' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', script: 'vietnamese' },
  id: { nativeName: 'Bahasa Indonesia', englishName: 'Indonesian', script: 'latin' },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay', script: 'latin' },
  fil: { nativeName: 'Filipino', englishName: 'Filipino (Tagalog)', script: 'latin' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', script: 'devanagari' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali', script: 'bengali' },
  ar: { nativeName: 'العربية', englishName: 'Arabic', script: 'arabic' },
  he: { nativeName: 'עברית', englishName: 'Hebrew', script: 'hebrew' },
  fa: { nativeName: 'فارسی', englishName: 'Persian (Farsi)', script: 'arabic' },
  ur: { nativeName: 'اردو', englishName: 'Urdu', script: 'arabic' },
  tr: { nativeName: 'Türkçe', englishName: 'Turkish', script: 'latin' },
  ru: { nativeName: 'Русский', englishName: 'Russian', script: 'cyrillic' },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian', script: 'cyrillic' },
  pl: { nativeName: 'Polski', englishName: 'Polish', script: 'latin' },
  cs: { nativeName: 'Čeština', englishName: 'Czech', script: 'latin' },
  ro: { nativeName: 'Română', englishName: 'Romanian', script: 'latin' },
  hu: { nativeName: 'Magyar', englishName: 'Hungarian', script: 'latin' },
  el: { nativeName: 'Ελληνικά', englishName: 'Greek', script: 'greek' },
  bg: { nativeName: 'Български', englishName: 'Bulgarian', script: 'cyrillic' },
  sr: { nativeName: 'Српски', englishName: 'Serbian', script: 'cyrillic' },
  de: { nativeName: 'Deutsch', englishName: 'German', script: 'latin' },
  nl: { nativeName: 'Nederlands', englishName: 'Dutch', script: 'latin' },
  fr: { nativeName: 'Français', englishName: 'French', script: 'latin' },
  es: { nativeName: 'Español', englishName: 'Spanish', script: 'latin' },
  'pt-BR': { nativeName: 'Português (Brasil)', englishName: 'Portuguese', script: 'latin' },
  it: { nativeName: 'Italiano', englishName: 'Italian', script: 'latin' },
  sv: { nativeName: 'Svenska', englishName: 'Swedish', script: 'latin' },
  da: { nativeName: 'Dansk', englishName: 'Danish', script: 'latin' },
  nb: { nativeName: 'Norsk bokmål', englishName: 'Norwegian', script: 'latin' },
  fi: { nativeName: 'Suomi', englishName: 'Finnish', script: 'latin' },
};

/** Drops case and accents, so that "cestina" finds "Čeština". */
function toSearchText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** The languages whose native or English name holds `search`, sorted by native name. */
export function searchLanguages(search: string): Locale[] {
  const getSortKey = (locale: Locale) => toSearchText(LANGUAGES[locale].nativeName);
  return LOCALES.filter((locale) => {
    const { nativeName, englishName } = LANGUAGES[locale];
    return toSearchText(`${nativeName} ${englishName}`).includes(toSearchText(search));
  }).sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
