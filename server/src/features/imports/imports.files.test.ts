import {deflateRawSync} from 'node:zlib';
import {limits, routes} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {startTestServer} from '../../../test/harness';
import {buildScoreFile, buildWorkbook, joinLines, previewFile} from '../../../test/imports';
import {plainPhoto} from '../../../test/pictures';

const server = await startTestServer();
const {dispatcher, add} = await server.createFleet();
await add({name: 'Zoë Müller', role: 'Driver'});

const HEADERS = [
  'Driver',
  'Week',
  'Completion %',
  'On-time %',
  'Packages per stop',
  'Safety events',
];
const CSV = joinLines(
  HEADERS.join(),
  'Maya Chen,2026-11-08,98,96,2.1,0',
  'Zoë Müller,2026-11-08,99,96.5,1.5,2',
);
const SEMICOLON_CSV = CSV.replaceAll(',', ';').replaceAll('.', ',');

const buildPercentCell = (value: number) => ({value, format: '0.0%'});
const WEEK_START = new Date('2026-11-08');
const SHEET_ROWS = [
  ['Weekly scorecard'],
  [],
  HEADERS,
  ['Maya Chen', WEEK_START, buildPercentCell(0.98), buildPercentCell(0.96), 2.1, 0],
  ['Zoë Müller', WEEK_START, buildPercentCell(0.99), buildPercentCell(0.965), 1.5, 2],
];
const WORKBOOK = await buildWorkbook(SHEET_ROWS);
const TWO_SHEET_WORKBOOK = await writeWorkbook([
  {sheet: 'Read me', data: [['Exported on Monday']]},
  {sheet: 'Scores', data: SHEET_ROWS, dateFormat: 'd mmm yyyy'},
]).toBuffer();
const PHOTO = await plainPhoto();

const previewRows = async (content: Buffer | string) =>
  (await previewFile(dispatcher, 'scores', {content})).rows;

async function getPreviewError(content: Buffer | string) {
  const file = {name: 'scores.xlsx', content};
  const {status, body} = await dispatcher.attempt(routes.previewImport, {
    params: {kind: 'scores'},
    file,
  });
  return `${status} ${body.error?.message}`;
}

/** A zip archive with one entry, whose header omits the uncompressed size. */
function buildZip(name: string, content: Buffer) {
  const header = Buffer.from(`504b0304140008000800${'00'.repeat(20)}`, 'hex');
  header.writeUInt16LE(name.length, 26);
  const descriptor = Buffer.from(`504b0708${'00'.repeat(12)}`, 'hex');
  return Buffer.concat([
    header,
    Buffer.from(name),
    deflateRawSync(content, {level: 1}),
    descriptor,
  ]);
}

describe('a file parses to the same values', () => {
  test.each(
    Object.entries({
      'plain UTF-8': CSV,
      'title rows': `Weekly scorecard\nWeek,46\n\n${CSV}`,
      'a title that starts like a bitmap file': `BMX Logistics\n${CSV}`,
      'empty rows': CSV.replaceAll('\n', '\n,,,,,\n \n'),
      'upper case': CSV.toUpperCase(),
      'extra whitespace': CSV.replaceAll(',', '\u00a0, '),
      'semicolons and decimal commas': SEMICOLON_CSV,
      'semicolons under a title that has commas': `Scorecard, week 46, DXY3\n${SEMICOLON_CSV}`,
      'quoted cells between semicolons': SEMICOLON_CSV.replace(/[^;\n]+/g, '"$&"'),
      'a total row': `${CSV}Total,,197,192.5,3.6,2\n`,
      'a repeated header row': CSV.replace('Zoë', `${HEADERS.join()}\nZoë`),
      'mixed line endings': CSV.replace('\n', '\r\n'),
      'a byte-order mark': `\ufeff${CSV}`,
      'Windows-1252': Buffer.from(CSV, 'latin1'),
      'UTF-16 and tabs': Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le'),
      'week numbers': CSV.replaceAll('2026-11-08', '2026-W46'),
      'date and percent cells in a workbook': WORKBOOK,
      "the table on a workbook's second sheet": TWO_SHEET_WORKBOOK,
    }),
  )('with %s', async (_variant, content) => {
    expect((await previewRows(content)).map(row => row.values)).toMatchObject([
      {
        weekStart: '2026-11-08',
        completionPct: 98,
        onTimePct: 96,
        packagesPerStop: 2.1,
        overall: 99,
      },
      {
        weekStart: '2026-11-08',
        completionPct: 99,
        onTimePct: 96.5,
        packagesPerStop: 1.5,
        overall: 88,
      },
    ]);
  });
});

test.each([
  ['a workbook', WORKBOOK],
  ['a CSV file', `Title\n\n${CSV}`],
])('row numbers of %s count title and empty rows', async (_format, content) => {
  expect(await previewRows(content)).toMatchObject([{row: 4}, {row: 5}]);
});

test('Windows-1252 characters outside Latin-1 are decoded', async () => {
  const content = Buffer.from('Driver,DCR\n\x8Aime O\x92Neil,98', 'latin1');
  expect(await previewRows(content)).toMatchObject([{title: 'Šime O’Neil'}]);
});

describe('a duplicate header', () => {
  const file = {content: joinLines('Driver,Week,DCR,DCR', 'Maya Chen,2026-W46,98,97')};

  test('is named in a note', async () => {
    const {notes} = await previewFile(dispatcher, 'scores', file);
    expect(notes).toEqual([expect.stringContaining('More than one column is called “DCR”')]);
  });

  test('can be mapped by its column number', async () => {
    const {id} = await previewFile(dispatcher, 'scores', file);
    const columns = [{header: 'DCR (col 4)', field: 'completionPct'}];
    const {rows} = await dispatcher.call(routes.reviseImport, {params: {id}, body: {columns}});
    expect(rows).toMatchObject([{values: {completionPct: 97}}]);
  });
});

test('a row with more cells than headers is a problem', async () => {
  const rows = await previewRows(buildScoreFile('D-001,2026-11-08,98,96,2,1,0').content);
  expect(rows).toMatchObject([{status: 'problem', problem: expect.stringContaining('more cells')}]);
});

test.each([
  ['a photo', PHOTO, "415 That isn't a CSV"],
  ['a truncated workbook', WORKBOOK.subarray(0, 900), "400 That file can't be read"],
  ['an empty file', '', '400 That file has no rows'],
  ['a file with only headers', buildScoreFile().content, '400 That file has no rows'],
  ['an unclosed quote', CSV.replace('Zoë', '"Zoë'), '400 Row 3 has a quotation mark'],
])('%s is rejected with its cause', async (_description, content, expectedError) => {
  expect(await getPreviewError(content)).toContain(expectedError);
});

describe('limits', () => {
  const buildCsv = (rowCount: number) => `Driver ID,DCR\n${'X,9\n'.repeat(rowCount)}`;

  test('a file at the row limit is accepted', async () => {
    expect(await previewRows(buildCsv(limits.importRows))).toHaveLength(limits.importRows);
  });

  test('a file over the row limit is rejected', async () => {
    expect(await getPreviewError(buildCsv(limits.importRows + 1))).toBe(
      '413 An import can have at most 20,000 rows.',
    );
  });

  test('a file at the size limit is accepted', async () => {
    const content = Buffer.alloc(limits.importBytes, ' ');
    content.write(CSV);
    expect(await previewRows(content)).toHaveLength(2);
  });

  test('an archive at the uncompressed size limit passes the size check', async () => {
    const archive = buildZip('padding.bin', Buffer.alloc(limits.importUnpackedBytes));
    expect(await getPreviewError(archive)).not.toMatch(/^413/);
  });

  test('a file over the size limit is rejected', async () => {
    expect(await getPreviewError(Buffer.alloc(limits.importBytes + 1))).toMatch(/^413 .* 10 MB/);
  });

  test('a workbook over the uncompressed size limit is rejected', async () => {
    const archive = buildZip(
      'xl/worksheets/sheet1.xml',
      Buffer.alloc(limits.importUnpackedBytes + 1),
    );
    expect(await getPreviewError(archive)).toBe('413 A workbook can be at most 100 MB unpacked.');
  });
});

test.each([
  ['Scores%20Nov%208.csv', 'Scores Nov 8.csv'],
  ['100%.csv', '100%.csv'],
])('the multipart filename %s is read as %s', async (name, expectedName) => {
  const {fileName} = await previewFile(dispatcher, 'scores', {name, content: CSV});
  expect(fileName).toBe(expectedName);
});
