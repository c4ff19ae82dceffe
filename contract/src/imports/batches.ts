import {mixed, object, type AnyObjectSchema, type InferType} from 'yup';
import {anId, limits, listOf, textField} from '../core';
import {importRow, rowCounts} from './schemas';

/**
 * The body of a link batch. `item` documents a row but doesn't check it: the importer does that
 * row by row, so that one bad row can't refuse the rest.
 */
export function batchOf<Item extends AnyObjectSchema>(item: Item) {
  const message = 'Send the rows as a list, in "items".';
  return object({
    items: mixed((sent): sent is Partial<InferType<Item>>[] => Array.isArray(sent))
      .typeError(message)
      .required(message)
      .meta({item, maxItems: limits.linkBatchRows}),
  });
}

export const driverExternalIdField = textField('The driver ID', 100).required();

export const batchAnswer = object({id: anId, counts: rowCounts, rows: listOf(importRow)});
