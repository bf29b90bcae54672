import { type Locale, LOCALES } from '@yonkoma/domain/common/locales';
import type { FastifyRequest } from 'fastify';

const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

function getLanguageAndScript(tag: string): string {
  const { language, script } = new Intl.Locale(tag).maximize();
  return `${language}-${script}`;
}

const localesByLanguageAndScript = new Map(
  LOCALES.map((locale) => [getLanguageAndScript(locale), locale]),
);

/** The first supported language of `Accept-Language`, which browsers send in order of preference. */
export function getRequestLocale({ headers }: Pick<FastifyRequest, 'headers'>): Locale {
  const matches = (headers['accept-language'] ?? '')
    .split(',')
    .map((entry) => entry.replace(/;.*/, '').trim())
    .filter((tag) => LANGUAGE_TAG.test(tag))
    .map((tag) => localesByLanguageAndScript.get(getLanguageAndScript(tag)));
  return matches.find(Boolean) ?? 'en';
}
