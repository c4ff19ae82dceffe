import Papa from 'papaparse';
import {buildWorkbook} from './imports';

type Rows = (string | number)[][];

/** For `test.each`: encodes the same rows in each format that an import accepts. */
export const FILE_FORMATS = [
  {extension: 'csv', encodeRows: async (rows: Rows) => Buffer.from(Papa.unparse(rows))},
  {extension: 'xlsx', encodeRows: (rows: Rows) => buildWorkbook(rows)},
];
