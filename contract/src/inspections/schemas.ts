import {object, type InferType} from 'yup';
import {aDate, aFlag, aNumber, aString, anId, anInstant, listOf, oneOf} from '../core';
import {DEFECT_RESOLUTIONS, INSPECTION_ITEMS, ITEM_RESULTS} from './checklist';

const defectSchema = object({
  id: anId,
  item: oneOf(INSPECTION_ITEMS),
  resolution: oneOf(DEFECT_RESOLUTIONS).nullable(),
  resolutionNote: aString.nullable(),
  resolverName: aString.nullable(),
  resolvedAt: anInstant.nullable(),
});
export type Defect = InferType<typeof defectSchema>;

export const inspectionSchema = object({
  id: anId,
  clientId: anId,
  driverId: anId,
  driverName: aString,
  date: aDate,
  vanId: aString.nullable(),
  odometer: aNumber,
  items: listOf(
    object({
      item: oneOf(INSPECTION_ITEMS),
      result: oneOf(ITEM_RESULTS),
      note: aString.nullable(),
      photoKeys: listOf(anId),
    }),
  ),
  /** One for each failed item. `repeats` counts the van's other open reports of that item. */
  defects: listOf(defectSchema.shape({repeats: aNumber})),
  hasOpenDefects: aFlag,
  location: object({latitude: aNumber, longitude: aNumber, accuracy: aNumber.nullable()})
    .nullable()
    .defined(),
  performedAt: anInstant,
  createdAt: anInstant,
  arrivedLate: aFlag,
});
export type Inspection = InferType<typeof inspectionSchema>;

/** What the next driver needs to know of a van. It names no driver and opens no photo. */
export const vanSchema = object({
  vanId: aString,
  odometer: aNumber,
  inspectedAt: anInstant,
  /** Those still open, and those resolved since the van was last inspected. */
  defects: listOf(defectSchema.shape({note: aString, reportedAt: anInstant})),
});
export type Van = InferType<typeof vanSchema>;
