import {
  INSPECTION_ITEMS,
  countOf,
  inspectionFields,
  itemsInWords,
  type InspectionItem,
} from '@vanside/contract';
import type {Control, FieldErrors} from 'react-hook-form';
import {array, mixed, object, type InferType} from 'yup';
import type {KeptFile} from '@/shared/lib';

export const inspectionForm = object({
  /** Null follows today's route. */
  vanId: inspectionFields.vanId.nullable().defined(),
  odometer: inspectionFields.odometer,
  items: array(
    object({
      item: mixed<InspectionItem>().defined(),
      result: inspectionFields.result,
      note: inspectionFields.note.defined(),
      photos: inspectionFields.photosOf(mixed<KeptFile>().defined()).required(),
    }),
  ).defined(),
});

export type InspectionValues = InferType<typeof inspectionForm>;
export type InspectionControl = Control<InspectionValues>;

/** One item's place in the form. */
export interface ChecklistEntry {
  control: InspectionControl;
  item: InspectionItem;
  index: number;
}

type Checked = InspectionValues['items'][number];

/** The form as far as it has been filled in. */
export interface Answers {
  vanId: string | null;
  odometer?: number;
  items: (Omit<Checked, 'result'> & Partial<Pick<Checked, 'result'>>)[];
}

export const NO_ANSWERS: Answers = {
  vanId: null,
  items: INSPECTION_ITEMS.map(item => ({item, note: '', photos: []})),
};

const PARTS = ['result', 'note', 'photos'] as const;
const MOST_ITEMS_NAMED = 3;

/** What keeps the form from being submitted: all of it in words, and the topmost field. */
export function whatIsMissing(errors: FieldErrors<InspectionValues>) {
  const gaps = INSPECTION_ITEMS.flatMap((item, index) =>
    PARTS.filter(part => errors.items?.[index]?.[part]).map(part => ({
      item,
      part,
      field: `items.${index}.${part}` as const,
    })),
  );

  function ask(request: string, part: (typeof PARTS)[number]) {
    const items = gaps.filter(gap => gap.part === part).map(gap => gap.item);
    const named =
      items.length > MOST_ITEMS_NAMED ? countOf(items.length, 'more item') : itemsInWords(items);
    return named && `${request} ${named.toLowerCase()}.`;
  }

  const requests = [
    errors.odometer && 'Enter the odometer.',
    ask('Check', 'result'),
    ask('Add a note for', 'note'),
    ask('Add a photo for', 'photos'),
  ];
  return {
    words: requests.filter(Boolean).join(' '),
    firstField: errors.odometer ? ('odometer' as const) : gaps[0]?.field,
  };
}
