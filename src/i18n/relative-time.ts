import 'dayjs/locale/ar';
import 'dayjs/locale/bg';
import 'dayjs/locale/bn';
import 'dayjs/locale/cs';
import 'dayjs/locale/da';
import 'dayjs/locale/de';
import 'dayjs/locale/el';
import 'dayjs/locale/es';
import 'dayjs/locale/fa';
import 'dayjs/locale/fi';
import 'dayjs/locale/fr';
import 'dayjs/locale/he';
import 'dayjs/locale/hi';
import 'dayjs/locale/hu';
import 'dayjs/locale/id';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/ms';
import 'dayjs/locale/nb';
import 'dayjs/locale/nl';
import 'dayjs/locale/pl';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/ro';
import 'dayjs/locale/ru';
import 'dayjs/locale/sr-cyrl';
import 'dayjs/locale/sv';
import 'dayjs/locale/th';
import 'dayjs/locale/tl-ph';
import 'dayjs/locale/tr';
import 'dayjs/locale/uk';
import 'dayjs/locale/ur';
import 'dayjs/locale/vi';
import 'dayjs/locale/zh-cn';
import 'dayjs/locale/zh-tw';

import type { Locale } from '@yonkoma/domain/common/locales';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const DAYJS_LOCALE_NAMES: Partial<Record<Locale, string>> = {
  'zh-Hans': 'zh-cn',
  'zh-Hant': 'zh-tw',
  fil: 'tl-ph',
  sr: 'sr-cyrl',
  'pt-BR': 'pt-br',
};

/** "2 hours ago" or "in 3 days". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(instant: Date, now: Date, locale: Locale): string {
  return dayjs(instant)
    .locale(DAYJS_LOCALE_NAMES[locale] ?? locale)
    .from(now);
}
