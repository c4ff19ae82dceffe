import {routes, type ImportKind, type ImportOptions} from '@vanside/contract';
import Papa from 'papaparse';
import writeWorkbook, {type SheetData} from 'write-excel-file/node';
import type {Client} from './client';

export interface ImportFile extends ImportOptions {
  name?: string;
  content: Buffer | string;
}

const SCORE_HEADER = 'Driver ID,Week start,Completion %,On-time %,Packages per stop,Safety events';

export const joinLines = (...lines: string[]) => `${lines.join('\n')}\n`;

export const buildWorkbook = (rows: SheetData) =>
  writeWorkbook(rows, {dateFormat: 'mm/dd/yyyy'}).toBuffer();

export const buildScoreFile = (...rows: string[]) => ({content: joinLines(SCORE_HEADER, ...rows)});

export function previewFile(staff: Client, kind: ImportKind, file: ImportFile) {
  const {name = 'export.csv', content, ...options} = file;
  return staff.call(routes.previewImport, {params: {kind}, body: options, file: {name, content}});
}

/** Previews and applies `file`. Returns the preview. */
export async function importFile(staff: Client, kind: ImportKind, file: ImportFile) {
  const preview = await previewFile(staff, kind, file);
  await staff.call(routes.applyImport, {params: {id: preview.id}});
  return preview;
}

type Rows = (string | number)[][];

/** For `test.each`: encodes the same rows in each format that an import accepts. */
export const FILE_FORMATS = [
  {extension: 'csv', encodeRows: async (rows: Rows) => Buffer.from(Papa.unparse(rows))},
  {extension: 'xlsx', encodeRows: (rows: Rows) => buildWorkbook(rows)},
];
