import type {ImportRow} from '@vanside/contract';
import {describeOptions} from './optionLabels';
import {buildPreviewItems} from './previewItems';
import {formatApplyLabel} from './rowCounts';

const ZERO_COUNTS = {new: 0, changed: 0, unchanged: 0, incomplete: 0, problem: 0};
const ROWS: ImportRow[] = [
  {row: 2, status: 'unchanged', values: {}},
  {row: 3, status: 'new', values: {}},
  {row: 4, status: 'new', values: {}, warnings: ['Inactive']},
  {row: 5, status: 'problem', values: {}},
];

test.each([
  [{new: 41, changed: 2, problem: 2}, 'Publish 43, leave out 2'],
  [{new: 2, incomplete: 1}, 'Publish 2, hold 1'],
  [{incomplete: 3}, 'Save and hold 3'],
  [{unchanged: 3}, 'Change nothing'],
  [{problem: 3}, 'No rows are ready'],
])('the apply label for %j is "%s"', (counts, expectedLabel) => {
  expect(formatApplyLabel('scores', {...ZERO_COUNTS, ...counts})).toBe(expectedLabel);
});

test('problems are listed first, and warnings lead their section', () => {
  expect(buildPreviewItems(ROWS).map(({row}) => row)).toEqual([5, 4, 3, 2]);
});

test('a status filter keeps only that status', () => {
  expect(buildPreviewItems(ROWS, 'unchanged').map(({row}) => row)).toEqual([2]);
});

test('only a null option needs a value, not one that is 0', () => {
  expect(describeOptions({date: null, leadMinutes: 0})).toMatchObject([
    {name: 'date', valueLabel: null},
    {name: 'leadMinutes', valueLabel: 'Report at departure'},
  ]);
});
