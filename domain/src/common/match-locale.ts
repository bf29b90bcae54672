import { type Locale, LOCALES } from './locales';

/** Language codes that phones and browsers report for a locale which has another code here. */
const LOCALE_ALIASES = new Map<string, Locale>([
  ['pt', 'pt-BR'],
  ['no', 'nb'],
  ['nn', 'nb'],
  ['tl', 'fil'],
  ['iw', 'he'],
  ['in', 'id'],
]);

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function findLocale(languageTag: string): Locale | undefined {
  const [language = '', ...subtags] = languageTag.toLowerCase().split('-');
  if (language === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LOCALE_ALIASES.get(language) ?? LOCALES.find((locale) => locale === language);
}

/** Returns the first supported language of `languageTags` (BCP 47, most preferred first), else English. */
export function matchLocale(languageTags: string[]): Locale {
  return languageTags.map(findLocale).find((locale) => locale !== undefined) ?? 'en';
}
