// The browser build brings its own Buffer, which Hermes lacks.
import { stringify } from 'csv-stringify/browser/esm/sync';

import { createPage } from '../common/cursor';
import type { Instant } from '../common/instants';
import { mapInSlices } from '../common/time-slices';
import { type Connection, getDestination } from '../connections/schemas';
import { toWallClock } from '../time/time-zone';
import type { Version } from '../versions/schemas';
import { EXPORT_PAGE_SIZE, type ExportPage, type ExportQuery } from './schemas';

export interface ExportRow
  extends
    Pick<
      Version,
      | 'id'
      | 'status'
      | 'title'
      | 'text'
      | 'scheduledAt'
      | 'publishedAt'
      | 'publishedUrl'
      | 'metrics'
      | 'metricsReadAt'
      | 'createdAt'
    >,
    Pick<Connection, 'network' | 'preset' | 'displayName'> {
  campaignName: string;
  /** The addresses of the version's link assets. An upload has no public address. */
  mediaUrls: string[];
}

// prettier-ignore
const EXPORT_HEADERS = [
  'Campaign', 'Network', 'Connection', 'Status', 'Scheduled time', 'Published time', 'Time zone',
  'Title', 'Text', 'Media URLs', 'Post URL', 'Reach', 'Reactions', 'Clicks', 'Results read',
];

const BYTE_ORDER_MARK = '\uFEFF';
/** An apostrophe before what a spreadsheet would run as a formula. */
const ESCAPED_FORMULA = /^'+[=+\-@\t\r＝＋－＠]/;

const NAME_BY_NETWORK: Record<string, string> = {
  feed_a: 'mastodon',
  feed_b: 'misskey',
  video: 'peertube',
  twitch_chat: 'twitch',
};

export function getNetworkLabel(connection: Pick<Connection, 'network' | 'preset'>): string {
  const destination = getDestination(connection);
  return NAME_BY_NETWORK[destination] ?? destination;
}

/** Reverses the export's formula escaping. */
export function unescapeFormula(cell: string): string {
  return ESCAPED_FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** Text that only looks escaped gets another apostrophe, so that an import restores it exactly. */
function protectApostrophe(cell: string): string {
  return ESCAPED_FORMULA.test(cell) ? `'${cell}` : cell;
}

function toCells(row: ExportRow, timeZone: string): unknown[] {
  const formatTime = (instant: Instant | null) => {
    if (!instant) return null;
    const { date, time } = toWallClock(instant, timeZone);
    return `${date} ${time}`;
  };
  return [
    row.campaignName,
    getNetworkLabel(row),
    row.displayName,
    row.status,
    formatTime(row.scheduledAt),
    formatTime(row.publishedAt),
    timeZone,
    row.title,
    row.text,
    row.mediaUrls.join(' '),
    row.publishedUrl,
    row.metrics?.reach,
    row.metrics?.reactions,
    row.metrics?.clicks,
    formatTime(row.metricsReadAt),
  ];
}

function formatRecord(cells: unknown[]): string {
  return stringify([cells], {
    escape_formulas: true,
    // Quoting every text keeps it one cell where a spreadsheet splits at semicolons or tabs.
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { string: protectApostrophe },
  });
}

/** `rows` are up to `pageSize + 1` rows after the query's cursor, oldest first. */
export async function createExportPage(
  rows: ExportRow[],
  { cursor }: ExportQuery,
  timeZone: string,
  pageSize = EXPORT_PAGE_SIZE,
): Promise<ExportPage> {
  const { items, nextCursor } = createPage(rows, pageSize, ({ createdAt, id }) => ({
    instant: createdAt,
    id,
  }));
  // Excel reads a file as UTF-8 only when it has the mark.
  const header = cursor === undefined ? BYTE_ORDER_MARK + formatRecord(EXPORT_HEADERS) : '';
  const records = await mapInSlices(items, (row) => formatRecord(toCells(row, timeZone)));
  return { csv: header + records.join(''), rowCount: items.length, nextCursor };
}
