import { z } from 'zod';

// prettier-ignore
export const LOCALES = [
  'en', 'ja', 'ko', 'zh-Hans', 'zh-Hant', 'th', 'vi', 'id', 'ms', 'fil', 'hi', 'bn',
  'ar', 'he', 'fa', 'ur', 'tr', 'ru', 'uk', 'pl', 'cs', 'ro', 'hu', 'el',
  'bg', 'sr', 'de', 'nl', 'fr', 'es', 'pt-BR', 'it', 'sv', 'da', 'nb', 'fi',
] as const;

export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

const RIGHT_TO_LEFT_LOCALES: readonly Locale[] = ['ar', 'he', 'fa', 'ur'];

export function isRightToLeftLocale(locale: Locale): boolean {
  return RIGHT_TO_LEFT_LOCALES.includes(locale);
}
