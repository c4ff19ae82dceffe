import type {
  DriverMatch,
  ImportKind,
  ImportOptions,
  ImportRow,
  OfferedOptions,
  RowStatus,
  RowValues,
} from '@vanside/contract';
import type {InferType, Schema} from 'yup';
import type {Caller, LinkCaller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import type {Settings} from '../../platform/settings';
import type {CellReader} from './cells';

export interface Column {
  label: string;
  /** Its usual headers, best first. The field's own name and its label are known too. */
  names?: string[];
  /** The contract's rule, which a value passes whether it came from a file or a batch. */
  rule: Schema;
  /** Without one, the cell's text is the value. */
  read?: CellReader;
  only?: 'file' | 'batch';
}

/** By the field's name in a link batch. */
export type Columns = Record<string, Column>;

/** A field is undefined when its column is absent, or its cell is blank or says "no data". */
export type FieldsOf<C extends Columns> = {[Field in keyof C]?: InferType<C[Field]['rule']>};

export interface RowDriver {
  id: string;
  name: string;
  active: boolean;
}

export type DriverFieldsOf<C extends Columns> = FieldsOf<C> & {driver: RowDriver};

/** A row of a file or batch, with the fields that passed their rules. */
export interface Entry {
  row: number;
  fields: RowValues;
  problem?: string;
  title?: string;
  driver?: RowDriver;
  matchKey?: string;
}

export interface ImportContext {
  /** The transaction when applying, and the pool for a preview. */
  db: Db;
  isApplying: boolean;
  caller: Caller | LinkCaller;
  settings: Settings;
  now: Date;
  today: string;
  /** Undefined for a link batch. */
  fileName?: string;
  /** Only what staff chose. */
  options: ImportOptions;
  matches: DriverMatch[];
  hasColumn(field: string): boolean;
}

export interface Verdict<Write> extends Pick<
  ImportRow,
  'values' | 'title' | 'summary' | 'detail' | 'group' | 'warnings'
> {
  status: Exclude<RowStatus, 'problem'>;
  /** The record that the row is about. Only the first row with a key is written. */
  key: string;
  write?: Write;
}

export interface Plan<Fields, Write> {
  /** The row rule. It is called once for each row, in order, and may throw a RowProblem. */
  judge(fields: Fields): Verdict<Write>;
  /** Called once on apply, in its transaction, with whatever the verdicts left to write. */
  write(writes: Write[]): Promise<void>;
  /** These two are read after the last row, so the row rule may add to them. */
  options?: OfferedOptions;
  notes?: string[];
}

export interface ImportRules<C extends Columns, Fields, Write> {
  kind: ImportKind;
  columns: C;
  /** Names a row that has no driver. */
  titleOf?(fields: FieldsOf<C>): string | null | undefined;
  /** Loads, in a few statements, all that judging these rows needs. */
  prepare(rows: Fields[], context: ImportContext): Promise<Plan<Fields, Write>>;
}

export interface Judgement {
  rows: ImportRow[];
  options: OfferedOptions;
  notes: string[];
  write(): Promise<void>;
}

export interface Importer {
  kind: ImportKind;
  columns: Columns;
  judge(entries: Entry[], context: ImportContext): Promise<Judgement>;
}
