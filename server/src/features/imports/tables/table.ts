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
  rows: {row: number; cells: Record<string, string>; isShifted: boolean}[];
}

export interface Sheet {
  separator?: string;
  rows: unknown[][];
}

export interface Flaw {
  flaw: 'wrongType' | 'damaged' | 'openQuote' | 'empty' | 'tooManyRows' | 'tooLargeUnpacked';
  row?: number;
}
