import {object, type ISchema, type InferType} from 'yup';
import {
  choiceField,
  clientIdField,
  dateField,
  driverPageQuery,
  flagField,
  idField,
  instantField,
  limits,
  listField,
  numberField,
  textField,
  wholeField,
} from '../core';
import {DEFECT_RESOLUTIONS, INSPECTION_ITEMS, ITEM_RESULTS, itemsInWords} from './checklist';

export const VAN_ID_CHARS = 40;

const NO_PHOTO = 'Add a photo of the problem.';

/** The rules that the form, which holds photos, shares with the API, which takes their keys. */
export const inspectionFields = {
  vanId: textField('The van', VAN_ID_CHARS),
  odometer: wholeField('The odometer', 0, 9_999_999).required('Enter the odometer reading.'),
  result: choiceField('The result', ITEM_RESULTS).required('Choose Pass or Fail.'),
  note: textField('The note', limits.noteChars)
    .nullable()
    .when('result', {is: 'Fail', then: note => note.required('Add a note on what is wrong.')}),
  photosOf: <Photo>(photo: ISchema<Photo>) =>
    listField(
      photo,
      limits.photosPerInspectionItem,
      `An item can have at most ${limits.photosPerInspectionItem} photos.`,
    )
      .typeError('The photos must be a list.')
      .nullable()
      .when('result', {is: 'Fail', then: photos => photos.required(NO_PHOTO).min(1, NO_PHOTO)}),
};

const NOT_AN_ITEM = 'Each entry must have an item and a result.';

const checkedItem = object({
  item: choiceField('The item', INSPECTION_ITEMS).required(NOT_AN_ITEM),
  result: inspectionFields.result,
  note: inspectionFields.note,
  photoKeys: inspectionFields.photosOf(idField('A photo key').required()),
})
  .typeError(NOT_AN_ITEM)
  .required(NOT_AN_ITEM);

const checklist = listField(checkedItem, limits.pageRows, 'The checklist has too many items.')
  .typeError('The items must be a list.')
  .required('The checklist is missing.')
  .test('each-once', (entries, {createError}) => {
    if (!Array.isArray(entries)) return true;
    const timesOf = (item: string) => entries.filter(entry => entry?.item === item).length;
    const repeated = INSPECTION_ITEMS.filter(item => timesOf(item) > 1);
    const missing = INSPECTION_ITEMS.filter(item => timesOf(item) === 0);
    if (repeated.length > 0) {
      return createError({message: `${itemsInWords(repeated)} can be checked only once.`});
    }
    return (
      missing.length === 0 || createError({message: `${itemsInWords(missing)} must be checked.`})
    );
  });

export const inspectionBody = object({
  clientId: clientIdField,
  performedAt: instantField('The time of the inspection').nullable(),
  odometer: inspectionFields.odometer,
  vanId: inspectionFields.vanId.nullable(),
  location: object({
    latitude: numberField('The latitude', -90, 90).required('The latitude is missing.'),
    longitude: numberField('The longitude', -180, 180).required('The longitude is missing.'),
    accuracy: numberField('The accuracy', 0, 40_000_000).nullable(),
  })
    .typeError('The location must have a latitude and a longitude.')
    .nullable()
    .optional()
    .default(undefined),
  items: checklist,
});
export type NewInspection = InferType<typeof inspectionBody>;

export const inspectionsQuery = driverPageQuery.shape({
  vanId: inspectionFields.vanId,
  date: dateField('The day'),
});
export type InspectionsQuery = InferType<typeof inspectionsQuery>;

export const resolveDefectBody = object({
  resolution: choiceField('The outcome', DEFECT_RESOLUTIONS).required('Choose an outcome.'),
  note: textField('The note', limits.noteChars)
    .nullable()
    .when('resolution', {
      is: 'NoRepairNeeded',
      then: note => note.required('Say why the van is safe to drive as it is.'),
    }),
  /** Also resolves the other open reports of this item on this van. */
  withRepeats: flagField('Resolving repeats'),
});
export type DefectOutcome = InferType<typeof resolveDefectBody>;
