import {object, type InferType} from 'yup';
import {aNumber, aString, anId, anInstant, listOf, oneOf} from '../core';
import {bagCountsField} from './counts';

export const BAG_DRAWINGS = ['tote', 'open', 'cooler', 'sack', 'pouch', 'crate'] as const;
export type BagDrawing = (typeof BAG_DRAWINGS)[number];

export const bagTypeSchema = object({
  /** What an order's `counts` call this type. It never changes. */
  key: aString,
  name: aString,
  description: aString.nullable(),
  drawing: oneOf(BAG_DRAWINGS),
  retiredAt: anInstant.nullable(),
});
export type BagType = InferType<typeof bagTypeSchema>;

const bagLineSchema = bagTypeSchema.pick(['key', 'name', 'drawing']).shape({count: aNumber});
export type BagLine = InferType<typeof bagLineSchema>;

export const bagOrderSchema = object({
  id: anId,
  clientId: anId,
  driverId: anId,
  driverName: aString,
  counts: bagCountsField,
  /** The counts above zero, with each type as it was when the order arrived. */
  lines: listOf(bagLineSchema),
  note: aString.nullable(),
  status: oneOf(['Requested', 'Fulfilled']),
  createdAt: anInstant,
  cancelledAt: anInstant.nullable(),
  fulfilledAt: anInstant.nullable(),
  fulfillerName: aString.nullable(),
  fulfillerNote: aString.nullable(),
});
export type BagOrder = InferType<typeof bagOrderSchema>;

/** With the van and wave of the driver's route today. */
export const openBagOrderSchema = bagOrderSchema.shape({
  vanId: aString.nullable(),
  wave: aString.nullable(),
});
export type OpenBagOrder = InferType<typeof openBagOrderSchema>;

export const bagTotalsSchema = object({orderCount: aNumber, lines: listOf(bagLineSchema)});
export type BagTotals = InferType<typeof bagTotalsSchema>;

/** `waves` are all those with an open order, whichever one was asked for. */
export const pickListSchema = bagTotalsSchema.shape({waves: listOf(aString)});
export type PickList = InferType<typeof pickListSchema>;
