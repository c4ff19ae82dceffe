import {ValidationError, mixed} from 'yup';
import {textField, wholeField} from '../core';

export const MOST_BAGS_OF_A_TYPE = 50;
export const MOST_BAG_TYPES = 50;

/** How many bags of each type, by the type's key. */
export type BagCounts = Record<string, number>;

export const totalBags = (counts: BagCounts) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

/** "12 × Standard tote, 2 × Oversize". A count never ends a line without its name. */
export const bagsInWords = (lines: readonly {name: string; count: number}[]) =>
  lines.map(({name, count}) => `${count}\u00a0×\u00a0${name}`).join(', ');

export const bagTypeKey = textField('A bag type', 40).required('A bag type is missing.');
const bagCount = wholeField('A count', 0, MOST_BAGS_OF_A_TYPE).required();

const isRecord = (value: unknown): value is BagCounts =>
  typeof value === 'object' && !Array.isArray(value);

function problemWith(counts: BagCounts): {message: string; key?: string} | undefined {
  const keys = Object.keys(counts);
  if (keys.length > MOST_BAG_TYPES) {
    return {message: `An order can have at most ${MOST_BAG_TYPES} types of bag.`};
  }
  if (!keys.every(key => bagTypeKey.isValidSync(key))) {
    return {message: "One of those isn't a bag type."};
  }
  const key = keys.find(candidate => !bagCount.isValidSync(counts[candidate]));
  if (key) {
    const message = `The count of "${key}" must be a whole number from 0 to ${MOST_BAGS_OF_A_TYPE}.`;
    return {message, key};
  }
  return totalBags(counts) === 0 ? {message: 'Order at least one bag.'} : undefined;
}

export const bagCountsField = mixed(isRecord)
  .typeError('The counts must give a number for each bag type.')
  .required('Order at least one bag.')
  .meta({
    jsonSchema: {
      type: 'object',
      additionalProperties: {type: 'integer', minimum: 0, maximum: MOST_BAGS_OF_A_TYPE},
    },
  })
  .test('counts', (counts, {path}) => {
    const problem = problemWith(counts);
    if (!problem) return true;
    return new ValidationError(
      problem.message,
      counts,
      problem.key ? `${path}.${problem.key}` : path,
    );
  });
