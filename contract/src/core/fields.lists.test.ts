import {expect, test, vi} from 'vitest';
import {number} from 'yup';
import {listField} from './fields';

test('an over-long list is rejected without validating all of its items', () => {
  const validateItem = vi.fn(() => true);
  const schema = listField(number().test(validateItem), 3, 'Too many items.');

  expect(() => schema.validateSync(Array(10_000).fill(1), {abortEarly: false})).toThrow(
    'Too many items.',
  );
  expect(validateItem).toHaveBeenCalledTimes(4);
});
