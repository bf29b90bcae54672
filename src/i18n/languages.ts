import { type Locale, LOCALES } from '@yonkoma/domain/common/locales';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  fil: 'Filipino',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ar: 'العربية',
  he: 'עברית',
  fa: 'فارسی',
  ur: 'اردو',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  pl: 'Polski',
  cs: 'Čeština',
  ro: 'Română',
  hu: 'Magyar',
  el: 'Ελληνικά',
  bg: 'Български',
  sr: 'Српски',
  de: 'Deutsch',
  nl: 'Nederlands',
  fr: 'Français',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  it: 'Italiano',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk bokmål',
  fi: 'Suomi',
};

/** Language codes that phones report for a locale which has another code here. */
const LOCALE_ALIASES: Record<string, Locale> = {
  pt: 'pt-BR',
  no: 'nb',
  nn: 'nb',
  tl: 'fil',
  iw: 'he',
  in: 'id',
};

function findLocale(languageTag: string): Locale | undefined {
  const [language = '', ...subtags] = languageTag.split('-');
  if (language === 'zh') {
    const isTraditional =
      !subtags.includes('Hans') &&
      subtags.some((subtag) => ['Hant', 'TW', 'HK', 'MO'].includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LOCALE_ALIASES[language] ?? LOCALES.find((locale) => locale === language);
}

/** Returns the first supported language of `languageTags` (BCP 47, most preferred first), else English. */
export function matchLocale(languageTags: string[]): Locale {
  return languageTags.map(findLocale).find((locale) => locale !== undefined) ?? 'en';
}
