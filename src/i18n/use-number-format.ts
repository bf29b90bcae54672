import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { useMemo } from 'react';

const UNREPORTED = '–';

export function createNumberFormat(i18n: I18n) {
  const formatDecimal = (value: number) => i18n.number(value, { maximumFractionDigits: 1 });

  /** "2,870"; a dash for null, which means that the number was not reported. */
  const formatNumber = (value: number | null) => (value === null ? UNREPORTED : i18n.number(value));

  return {
    formatNumber,
    /** "18.4k" from `threshold` on, else as `formatNumber`. Hermes on iOS has no compact notation. */
    formatCompact: (value: number | null, threshold = 10_000): string => {
      if (value === null || Math.abs(value) < threshold) return formatNumber(value);
      const isMillions = Math.abs(value) >= 999_950;
      const amount = formatDecimal(value / (isMillions ? 1_000_000 : 1_000));
      return isMillions
        ? i18n._(msg({ message: `${amount}M`, comment: 'Millions, abbreviated.' }))
        : i18n._(msg({ message: `${amount}k`, comment: 'Thousands, abbreviated.' }));
    },
    /** 0.24 is "24%". */
    formatPercent: (ratio: number) => i18n.number(ratio, { style: 'percent' }),
    /** "2.5 MB" or "120 KB". */
    formatBytes: (byteCount: number): string => {
      const isMegabytes = byteCount >= MEGABYTE;
      const size = formatDecimal(isMegabytes ? byteCount / MEGABYTE : Math.ceil(byteCount / 1024));
      return isMegabytes ? i18n._(msg`${size} MB`) : i18n._(msg`${size} KB`);
    },
  };
}

export function useNumberFormat() {
  // Unlike `i18n`, the context is a new object after each change of language.
  const lingui = useLingui();
  return useMemo(() => createNumberFormat(lingui.i18n), [lingui]);
}
