import type {ColumnChoice, limits} from '@vanside/contract';

export interface TableRequest {
  content: Uint8Array;
  /** The usual headers of each field, best first. */
  names: Record<string, string[]>;
  /** What staff said that headers mean, oldest first. */
  choices: ColumnChoice[];
  limits: typeof limits;
}

/** The part of a file that an import can use. */
export interface Table {
  separator?: string;
  headers: {name: string; example: string}[];
  /** The header of each field that the file has. */
  headerOf: Record<string, string>;
  /** The values of headerOf that occur more than once in the header row. */
  duplicateHeaders: string[];
  rows: {row: number; cells: Record<string, string>; isShifted: boolean}[];
}

export interface Sheet {
  separator?: string;
  /** The rows that are searched for the header row. */
  leadingRows: unknown[][];
  readAllRows(): unknown[][] | Flaw;
}

export interface Flaw {
  flaw: 'wrongType' | 'damaged' | 'openQuote' | 'empty' | 'tooManyRows' | 'tooLargeUnpacked';
  row?: number;
}
