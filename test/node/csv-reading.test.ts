import { readFileSync } from 'node:fs';

import { decodeCsvFile } from '@yonkoma/domain/csv/encoding';
import { listCandidates } from '@yonkoma/domain/csv/plan-import';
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
const read = async (csv, dateOrder) =>
  (await readPosts(csv, { timeZone: 'Asia/Tokyo', dateOrder })).posts;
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
  ])('is read %s', async (_variant, text) => {
    expect(await read(text)).toMatchObject(EXPECTED_POSTS);
  });
});

test('headers are recognized in any case and order', async () => {
  expect(await read(' POSTING TIME ,TEXT\n2027-03-15 09:30,Hello')).toMatchObject([
    { text: 'Hello', scheduledAt: EXPECTED_POSTS[0].scheduledAt },
  ]);
});

test('a file is read without the Buffer of Node', async () => {
  const csv = readSample('buffer');
  vi.stubGlobal('Buffer', undefined);
  try {
    expect(await read(csv)).toMatchObject(EXPECTED_POSTS);
  } finally {
    vi.unstubAllGlobals();
  }
});

test('a long text keeps its emoji, quotes and line breaks wherever the file is split', async () => {
  // 7 code points in the file, so that the splits fall at every position of the unit.
  const text = '😀"\r\né,'.repeat(1_000);

  const posts = await read(stringify([['Text'], [text]]));

  expect(posts).toMatchObject([{ text: text.replaceAll('\r\n', '\n') }]);
});

test('two files that are read at the same time keep their own rows', async () => {
  const texts = ['Spring '.repeat(2_000).trim(), 'Autumn '.repeat(2_000).trim()];

  const results = await Promise.all(texts.map((text) => read(`Text\n${text}`)));

  expect(results).toMatchObject(texts.map((text) => [{ text }]));
});

test('a link to a page goes into the text', async () => {
  expect(await read('2027-03-15 09:30,Read on,https://blog.example/spring')).toMatchObject([
    { text: 'Read on https://blog.example/spring', mediaUrls: [] },
  ]);
});

test('a first row with text and no time is a post, not a title', async () => {
  expect((await read(',Some day,\n2027-03-15 09:30,Monday,')).map(({ text }) => text)).toEqual([
    'Some day',
    'Monday',
  ]);
});

test('columns that are not imported are named', async () => {
  const { ignoredColumns } = await readPosts(readSample('buffer'), { timeZone: 'UTC' });

  expect(ignoredColumns).toEqual(['Tags']);
});

describe('day and month order', () => {
  const ambiguousCsv = 'Text,Date\nHello,03/04/2027 09:00';

  test('is asked for when no date settles it', async () => {
    await expect(read(ambiguousCsv)).rejects.toThrow(
      matchError('csv_date_order_required', { rowNumber: 2, value: '03/04/2027 09:00' }),
    );
  });

  test('is asked for when two dates disagree', async () => {
    await expect(read(`${ambiguousCsv}\nA,13/04/2027\nB,04/13/2027`)).rejects.toThrow(
      matchError('csv_date_order_required'),
    );
  });

  test('follows the answer', async () => {
    expect((await read(ambiguousCsv, 'day_first'))[0].scheduledAt).toBe('2027-04-03T00:00:00.000Z');
    expect((await read(ambiguousCsv, 'month_first'))[0].scheduledAt).toBe(
      '2027-03-04T00:00:00.000Z',
    );
  });

  test('follows another date of the file', async () => {
    expect((await read(`${ambiguousCsv}\nLater,03/25/2027 09:00`))[0].scheduledAt).toBe(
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
])('a row with the problem %s is reported by its spreadsheet row', async (code, row) => {
  const posts = await read(`Text,Image URL,Posting Time\n"Two\nlines",,\n\n${row}`);

  expect(posts).toMatchObject([{ problem: null }, { rowNumber: 4, problem: { code } }]);
});

// Stored drafts have these ids, so another derivation would import their rows a second time.
test("the id of a row's draft is stable across releases", async () => {
  const posts = await read(
    'Text,Title,Image URL,Date\nCafé ☕ 😀,Menu,https://media.example/latte.jpg,2027-03-15 09:30',
  );
  const connection = {
    id: '11111111-1111-4111-8111-111111111111',
    network: 'viber',
    serverLimits: {},
  };
  const workspaceId = '22222222-2222-4222-8222-222222222222';

  expect(await listCandidates(posts, [connection], workspaceId)).toMatchObject([
    { id: '298051f1-2f29-5254-bd61-efdc9aafde34' },
  ]);
});

describe('a file is refused', () => {
  test('with the row of an unclosed quote', async () => {
    await expect(read('Text,Date\nFine,\n"Unclosed,\nNext,\n"Quoted",')).rejects.toThrow(
      matchError('csv_malformed', { rowNumber: 3 }),
    );
  });

  test('in Windows-1252', () => {
    expect(() => decodeCsvFile(Buffer.from('Text\nCafé', 'latin1'))).toThrow(
      matchError('csv_not_utf8'),
    );
  });

  test('in UTF-16', async () => {
    await expect(read(decodeCsvFile(Buffer.from('Text\nHello', 'utf16le')))).rejects.toThrow(
      matchError('csv_not_utf8'),
    );
  });

  test.each(['', 'Text,Date\n', 'date,time\n2027-03-15,09:30'])(
    'with no posts: %j',
    async (csv) => {
      await expect(read(csv)).rejects.toThrow(matchError('csv_no_posts'));
    },
  );

  test('over 5,000 rows', async () => {
    await expect(read(`Text\n${'Hello\n'.repeat(5_001)}`)).rejects.toThrow(
      matchError('csv_too_many_rows', { limit: 5_000 }),
    );
  });

  test('over 500,000 cells, before its unclosed quote is parsed', async () => {
    await expect(read(`Text,Date\n"${','.repeat(500_000)}`)).rejects.toThrow(
      matchError('csv_too_many_cells', { limit: 500_000 }),
    );
  });
});

describe('an export', () => {
  const exportText = async (text) =>
    (
      await createExportPage(
        [{ text, title: '', campaignName: 'Spring', network: 'line', mediaUrls: [] }],
        {},
        'UTC',
      )
    ).csv;
  const texts = fc
    .array(
      fc.constantFrom('=', '+', '-', '@', '＝', "'", '"', ',', ';', '\t', '\n', ' ', 'é', '☕'),
      { maxLength: 6 },
    )
    .map((characters) => `${characters.join('')}SUM(A1)`);

  test('has no cell that a spreadsheet would run as a formula', async () => {
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        expect(parse(await exportText(text), { bom: true, columns: true })[0].Text).not.toMatch(
          /^[=+\-@\t＝]/,
        );
      }),
      { seed: 1 },
    );
  });

  test('imports to the same text', async () => {
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        expect((await read(await exportText(text)))[0].text).toBe(text);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
