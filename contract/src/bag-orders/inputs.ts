import {object, type InferType} from 'yup';
import {
  choiceField,
  makeClearable,
  clientIdField,
  dateField,
  flagField,
  idField,
  limits,
  listField,
  textField,
} from '../core';
import {bagCountsField} from './counts';
import {BAG_DRAWINGS} from './schemas';

const note = makeClearable(textField('The note', limits.noteChars));

export const bagOrderBody = object({
  clientId: clientIdField,
  counts: bagCountsField,
  note,
});
export type NewBagOrder = InferType<typeof bagOrderBody>;

export const fulfillBody = object({note});

export const bagOrderIdsBody = object({
  ids: listField(
    idField('An order').required(),
    limits.pageRows,
    `Choose at most ${limits.pageRows} orders at a time.`,
  )
    .typeError('The orders must be a list of ids.')
    .required('Choose at least one order.')
    .min(1, 'Choose at least one order.'),
});

export const bagWaveQuery = object({wave: textField('The wave', limits.nameChars)});

export const bagPeriodQuery = object({
  from: dateField('The first day'),
  to: dateField('The last day'),
});
export type BagPeriod = InferType<typeof bagPeriodQuery>;

const NAME_MISSING = 'Give the bag a name.';
const name = textField('The name', 40).min(1, NAME_MISSING);
const description = makeClearable(textField('The description', 60));
const drawing = choiceField('The drawing', BAG_DRAWINGS);

export const bagTypeBody = object({
  name: name.required(NAME_MISSING),
  description,
  drawing: drawing.required('Pick a drawing.'),
});
export type NewBagType = InferType<typeof bagTypeBody>;

export const bagTypeChangeBody = object({
  name,
  description,
  drawing,
  retired: flagField('Retired'),
});
export type BagTypeChange = InferType<typeof bagTypeChangeBody>;
