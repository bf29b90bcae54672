import { mapInSlices } from '../common/time-slices';
import { isDateTime } from './parse-date';

/** Header names, in lower case and without spaces or punctuation. */
const HEADERS_BY_FIELD = {
  text: ['text', 'messagetext', 'message', 'posttext', 'post', 'content', 'caption', 'body'],
  title: ['title'],
  date: [
    'date',
    'postingtime',
    'postingdate',
    'scheduledtime',
    'scheduleddate',
    'scheduledat',
    'datetime',
    'dateandtime',
  ],
  time: ['time', 'time24hr'],
  timeZone: ['timezone'],
  media: ['imageurl', 'publicimageurl', 'mediaurl', 'mediaurls', 'videourl', 'image'],
  link: ['link', 'linkurl', 'url'],
  campaign: ['campaign'],
  network: ['network'],
  connection: ['connection'],
};

export type Field = keyof typeof HEADERS_BY_FIELD;

const FIELD_BY_HEADER = new Map(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) =>
    headers.map((header) => [header, field as Field] as const),
  ),
);

export interface CsvRecord {
  /** The row's number in a spreadsheet, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Layout {
  columnByField: Partial<Record<Field, number>>;
  /** Empty when the file has no header. */
  headers: string[];
  columnCount: number;
  /** Rows above this one are titles or the header. */
  firstRowNumber: number;
}

export function isFilled(cell: string | undefined): boolean {
  return Boolean(cell?.trim());
}

export function countFields(layout: Layout): number {
  return Object.keys(layout.columnByField).length;
}

function readHeader({ rowNumber, cells }: CsvRecord): Layout {
  const columnByField: Layout['columnByField'] = {};
  cells.forEach((cell, index) => {
    const field = FIELD_BY_HEADER.get(cell.toLowerCase().replace(/\([^()]*\)|[^\p{L}\d]/gu, ''));
    if (field) columnByField[field] ??= index;
  });
  return {
    columnByField,
    headers: cells,
    columnCount: cells.length,
    firstRowNumber: rowNumber + 1,
  };
}

/** Without a header, the columns are those of Hootsuite: time, text and link. */
function findHeaderlessLayout(records: CsvRecord[]): Layout | undefined {
  const dateColumn = records
    .filter(({ cells }) => cells.filter(isFilled).length > 1)
    .map(({ cells }) => ({ cells, index: cells.findIndex(isFilled) }))
    .find(({ cells, index }) => isDateTime(cells[index] ?? ''))?.index;
  if (dateColumn === undefined) return undefined;
  const firstPost = records.find(({ cells }) => cells.slice(dateColumn + 1).some(isFilled));
  return {
    columnByField: { date: dateColumn, text: dateColumn + 1, link: dateColumn + 2 },
    headers: [],
    columnCount: dateColumn + 3,
    firstRowNumber: firstPost?.rowNumber ?? 1,
  };
}

/** Finds the header among a file's first records: the one that names the most fields, text among them. */
export async function findLayout(records: CsvRecord[]): Promise<Layout | undefined> {
  const headerLayouts: Layout[] = [];
  for (const record of records) {
    const hasDate = (await mapInSlices(record.cells.filter(isFilled), isDateTime)).includes(true);
    if (!hasDate) headerLayouts.push(readHeader(record));
  }
  headerLayouts.sort((a, b) => countFields(b) - countFields(a));
  const textLayout = headerLayouts.find((layout) => layout.columnByField.text !== undefined);
  const hasHeader =
    textLayout !== undefined || headerLayouts.some((layout) => countFields(layout) > 1);
  return hasHeader ? textLayout : findHeaderlessLayout(records);
}

export function hasExtraCells({ cells }: CsvRecord, layout: Layout): boolean {
  return cells.slice(layout.columnCount).some(isFilled);
}
