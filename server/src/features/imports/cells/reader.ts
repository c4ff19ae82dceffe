import type {DateOrder} from '@vanside/contract';
import {RowProblem} from '../problems';
import {quoted} from '../text';

/** A whole column of a file, since one cell often can't tell how it is meant. */
export interface FileColumn {
  label: string;
  texts: string[];
  separator?: string;
  timezone: string;
  today: string;
  /** Calling it puts the question to staff in the preview. */
  askDateOrder(): DateOrder | undefined;
  note(text: string): void;
}

/** Turns a cell's text into what a link batch would hold, or throws a RowProblem. */
export type CellReader = (column: FileColumn) => (text: string) => unknown;

export const cellProblem = ({label}: FileColumn, text: string, complaint: string) =>
  new RowProblem(`${label} is ${quoted(text)}, which ${complaint}.`);
