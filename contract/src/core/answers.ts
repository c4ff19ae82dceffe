import {array, boolean, number, object, string, type ISchema} from 'yup';
import {idField, textField, wholeParam} from './fields';
import {limits} from './limits';

// The parts of what the server answers. Every field is present; add `.nullable()` where it may be empty.

export const aString = string().defined();
export const aNumber = number().defined();
export const aFlag = boolean().defined();
export const anId = aString.meta({jsonSchema: {format: 'uuid'}});
export const aDate = aString.meta({jsonSchema: {format: 'date'}});
export const aTime = aString.matches(/^\d\d:\d\d$/);
export const anInstant = aString.meta({jsonSchema: {format: 'date-time'}});

export const oneOf = <const Choice extends string>(choices: readonly Choice[]) =>
  string().oneOf(choices).defined();

export const listOf = <Item>(item: ISchema<Item>) => array(item).defined();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item>(item: ISchema<Item>) =>
  object({items: listOf(item), nextCursor: aString.nullable()});

export const pageQuery = object({
  limit: wholeParam('The page size', 1, limits.pageRows).default(50),
  cursor: textField('The cursor', 1_000),
});

/** A page of a list that staff can narrow to one driver. */
export const driverPageQuery = pageQuery.shape({driverId: idField('The driver')});

export interface ErrorDetail {
  code: string;
  /** Fit to show. */
  message: string;
  /** A message for each invalid field, by its path in the input. */
  fields?: Record<string, string>;
}

export interface ErrorBody {
  error: ErrorDetail;
}
