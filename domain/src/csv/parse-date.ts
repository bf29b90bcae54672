import { DAY_MS, MINUTE_MS } from '../common/instants';
import {
  localDateInputSchema,
  type LocalTime,
  MINUTES_PER_DAY,
  toLocalTime,
} from '../time/local-date';
import type { DateOrder } from './schemas';

export interface ParsedDateTime {
  date: string;
  /** Null when the cell names a day only. */
  time: LocalTime | null;
  /** Null when the cell names no offset from UTC. */
  offsetMinutes: number | null;
}

const MAX_DATE_LENGTH = 80;

// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const YEAR_FIRST = /^(\d{4}) ?[-/.年년] ?(\d{1,2}) ?[-/.月월] ?(\d{1,2})(?!\d)[日일.]?/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})(?![\d.,])/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})(?![\d:])/;
const DAY_THEN_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?\.?[- /]?([a-z]{3,9})\.?,?[- /]?(\d{4}|\d{2})(?![\d:])/;
const NAME_THEN_DAY = /^([a-z]{3,9})\.?[- ](\d{1,2})(?:st|nd|rd|th)?,?[- ](\d{4}|\d{2})(?![\d:])/;
const TIME =
  /^(\d{1,2})(?:[:.h](\d{2})(?::\d{2}(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)? ?(?:([+-])(\d{1,2})(?::?(\d{2}))?)?$/;

/** A spreadsheet's count of days, which it writes for a date cell that lost its format. */
const SERIAL_DATE = /^[4-7]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

type DateParts = [
  year: string | undefined,
  month: string | number | undefined,
  day: string | undefined,
];

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

const DATE_FORMATS: [RegExp, (groups: (string | undefined)[], order: DateOrder) => DateParts][] = [
  [YEAR_FIRST, ([year, month, day]) => [year, month, day]],
  [COMPACT, ([year, month, day]) => [year, month, day]],
  [
    YEAR_LAST,
    ([first, second, year], order) =>
      order === 'day_first' ? [year, second, first] : [year, first, second],
  ],
  [DAY_THEN_NAME, ([day, name, year]) => [year, getMonthNumber(name), day]],
  [NAME_THEN_DAY, ([name, day, year]) => [year, getMonthNumber(name), day]],
];

function toLocalDate([year = '', month, day]: DateParts): string | null {
  const date = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day?.padStart(2, '0')}`;
  return localDateInputSchema.safeParse(date).success ? date : null;
}

function parseTime(text: string): Omit<ParsedDateTime, 'date'> | null {
  if (text === '') return { time: null, offsetMinutes: null };
  const [, hours, minutes, meridiem, utcName, sign, offsetHours, offsetRest] =
    TIME.exec(text) ?? [];
  if (!hours || (!minutes && !meridiem)) return null;
  if (Number(hours) > (meridiem ? 12 : 23) || Number(minutes ?? 0) > 59) return null;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const offset = Number(offsetHours ?? 0) * 60 + Number(offsetRest ?? 0);
  if (offset > 14 * 60) return null;
  return {
    time: toLocalTime(hour * 60 + Number(minutes ?? 0)),
    offsetMinutes: sign || utcName ? (sign === '-' ? -offset : offset) : null,
  };
}

function parseSerialDate(text: string): ParsedDateTime {
  const minuteCount = Math.round((Number(text.replace(',', '.')) * DAY_MS) / MINUTE_MS);
  return {
    date: new Date(SERIAL_EPOCH_MS + minuteCount * MINUTE_MS).toISOString().slice(0, 10),
    time: /[.,]/.test(text) ? toLocalTime(minuteCount % MINUTES_PER_DAY) : null,
    offsetMinutes: null,
  };
}

/** Reads a date with an optional time, or returns null. `order` decides only dates like 03/04/2027. */
export function parseDateTime(cell: string, order: DateOrder): ParsedDateTime | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'/, '')
    .replace(WEEKDAY, '');
  if (SERIAL_DATE.test(text)) return parseSerialDate(text);
  for (const [pattern, getParts] of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const date = toLocalDate(getParts(match.slice(1), order));
    const time = parseTime(text.slice(match[0].length).replace(/^(?:t|,? ?(?:at )?)/, ''));
    return date && time ? { date, ...time } : null;
  }
  return null;
}

export function isDateTime(cell: string): boolean {
  return (parseDateTime(cell, 'day_first') ?? parseDateTime(cell, 'month_first')) !== null;
}
