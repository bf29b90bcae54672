import type { Locale } from '@yonkoma/domain/common/locales';
import { matchLocale } from '@yonkoma/domain/common/match-locale';
import type { FastifyRequest } from 'fastify';

/** The first supported language of `Accept-Language`, which browsers send in order of preference. */
export function getRequestLocale({ headers }: Pick<FastifyRequest, 'headers'>): Locale {
  const entries = (headers['accept-language'] ?? '').split(',');
  return matchLocale(entries.map((entry) => entry.replace(/;.*/, '').trim()));
}
