import { readFileSync } from 'node:fs';

import { decodeCsvFile } from '@yonkoma/domain/csv/encoding';
import { readPosts } from '@yonkoma/domain/csv/read-posts';
import { createExportPage } from '@yonkoma/domain/csv/write-csv';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

const EXPECTED_POSTS = [
  {
    text: 'Try "Nova", today',
    scheduledAt: '2027-03-15T00:30:00.000Z',
    mediaUrls: [],
    problem: null,
  },
  {
    text: 'Café crème is back.\nTwo cups, one price.',
    scheduledAt: '2027-03-16T00:30:00.000Z',
    mediaUrls: ['https://media.example/latte.jpg'],
    problem: null,
  },
  {
    text: '新作ブレンド、本日発売 ☕',
    scheduledAt: '2027-03-17T00:30:00.000Z',
    mediaUrls: [],
    problem: null,
  },
];

const readSample = (name) =>
  readFileSync(new URL(`../data/csv/${name}.csv`, import.meta.url), 'utf8');
const read = (csv, dateOrder) => readPosts(csv, { timeZone: 'Asia/Tokyo', dateOrder }).posts;
const matchError = (code, details = {}) =>
  expect.objectContaining({ code, details: expect.objectContaining(details) });

describe.each(['buffer', 'hootsuite', 'sprout'])('the %s layout', (name) => {
  const csv = readSample(name);
  const rows = parse(csv);

  test.each([
    ['as it is', csv],
    ['with semicolons', stringify(rows, { delimiter: ';' })],
    ['with tabs', stringify(rows, { delimiter: '\t' })],
    ['with a byte-order mark and CRLF', `\uFEFF${csv.replaceAll('\n', '\r\n')}`],
    ['with empty rows', stringify(rows.flatMap((row) => [row, [], ['', '', '']]))],
    ['with a title above it', `March posts,,\n\n${csv}`],
  ])('is read %s', (_variant, text) => {
    expect(read(text)).toMatchObject(EXPECTED_POSTS);
  });
});

test('headers are recognized in any case and order', () => {
  expect(read(' POSTING TIME ,TEXT\n2027-03-15 09:30,Hello')).toMatchObject([
    { text: 'Hello', scheduledAt: EXPECTED_POSTS[0].scheduledAt },
  ]);
});

test('a file is read without the Buffer of Node', () => {
  const csv = readSample('buffer');
  vi.stubGlobal('Buffer', undefined);
  try {
    expect(read(csv)).toMatchObject(EXPECTED_POSTS);
  } finally {
    vi.unstubAllGlobals();
  }
});

test('a link to a page goes into the text', () => {
  expect(read('2027-03-15 09:30,Read on,https://blog.example/spring')).toMatchObject([
    { text: 'Read on https://blog.example/spring', mediaUrls: [] },
  ]);
});

test('a first row with text and no time is a post, not a title', () => {
  expect(read(',Some day,\n2027-03-15 09:30,Monday,').map(({ text }) => text)).toEqual([
    'Some day',
    'Monday',
  ]);
});

test('columns that are not imported are named', () => {
  expect(readPosts(readSample('buffer'), { timeZone: 'UTC' }).ignoredColumns).toEqual(['Tags']);
});

describe('day and month order', () => {
  const ambiguousCsv = 'Text,Date\nHello,03/04/2027 09:00';

  test('is asked for when no date settles it', () => {
    expect(() => read(ambiguousCsv)).toThrow(
      matchError('csv_date_order_required', { rowNumber: 2, value: '03/04/2027 09:00' }),
    );
  });

  test('is asked for when two dates disagree', () => {
    expect(() => read(`${ambiguousCsv}\nA,13/04/2027\nB,04/13/2027`)).toThrow(
      matchError('csv_date_order_required'),
    );
  });

  test('follows the answer', () => {
    expect(read(ambiguousCsv, 'day_first')[0].scheduledAt).toBe('2027-04-03T00:00:00.000Z');
    expect(read(ambiguousCsv, 'month_first')[0].scheduledAt).toBe('2027-03-04T00:00:00.000Z');
  });

  test('follows another date of the file', () => {
    expect(read(`${ambiguousCsv}\nLater,03/25/2027 09:00`)[0].scheduledAt).toBe(
      '2027-03-04T00:00:00.000Z',
    );
  });
});

test.each([
  ['invalid_date', 'Hello,,soon'],
  ['invalid_link', 'Hello,latte.jpg,'],
  ['empty_post', ',,2027-03-15 09:30'],
  ['extra_cells', 'Hello,,2027-03-15 09:30,world'],
  ['cell_too_long', `Hello,${'https://media.example/a.jpg '.repeat(36)},`],
  ['cell_too_long', `${'x'.repeat(100_001)},,`],
])('a row with the problem %s is reported by its spreadsheet row', (code, row) => {
  const posts = read(`Text,Image URL,Posting Time\n"Two\nlines",,\n\n${row}`);

  expect(posts).toMatchObject([{ problem: null }, { rowNumber: 4, problem: { code } }]);
});

describe('a file is refused', () => {
  test('with the row of an unclosed quote', () => {
    expect(() => read('Text,Date\nFine,\n"Unclosed,\nNext,\n"Quoted",')).toThrow(
      matchError('csv_malformed', { rowNumber: 3 }),
    );
  });

  test('in Windows-1252', () => {
    expect(() => decodeCsvFile(Buffer.from('Text\nCafé', 'latin1'))).toThrow(
      matchError('csv_not_utf8'),
    );
  });

  test('in UTF-16', () => {
    expect(() => read(decodeCsvFile(Buffer.from('Text\nHello', 'utf16le')))).toThrow(
      matchError('csv_not_utf8'),
    );
  });

  test.each(['', 'Text,Date\n', 'date,time\n2027-03-15,09:30'])('with no posts: %j', (csv) => {
    expect(() => read(csv)).toThrow(matchError('csv_no_posts'));
  });

  test('over 5,000 rows', () => {
    expect(() => read(`Text\n${'Hello\n'.repeat(5_001)}`)).toThrow(
      matchError('csv_too_many_rows', { limit: 5_000 }),
    );
  });

  test('over 500,000 cells, before its unclosed quote is parsed', () => {
    expect(() => read(`Text,Date\n"${','.repeat(500_000)}`)).toThrow(
      matchError('csv_too_many_cells', { limit: 500_000 }),
    );
  });
});

describe('an export', () => {
  const exportText = (text) =>
    createExportPage(
      [{ text, title: '', campaignName: 'Spring', network: 'line', mediaUrls: [] }],
      {},
      'UTC',
    ).csv;
  const texts = fc
    .array(
      fc.constantFrom('=', '+', '-', '@', '＝', "'", '"', ',', ';', '\t', '\n', ' ', 'é', '☕'),
      { maxLength: 6 },
    )
    .map((characters) => `${characters.join('')}SUM(A1)`);

  test('has no cell that a spreadsheet would run as a formula', () => {
    fc.assert(
      fc.property(texts, (text) => {
        expect(parse(exportText(text), { bom: true, columns: true })[0].Text).not.toMatch(
          /^[=+\-@\t＝]/,
        );
      }),
      { seed: 1 },
    );
  });

  test('imports to the same text', () => {
    fc.assert(
      fc.property(texts, (text) => {
        expect(read(exportText(text))[0].text).toBe(text);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
