import {formatReviewsSummary} from './summary';

it.each([
  {inspectionCount: 2, orderCount: 1, expected: '2 inspections · 1 bag order'},
  {inspectionCount: 0, orderCount: 0, expected: 'Nothing waiting'},
  {inspectionCount: undefined, orderCount: 0, expected: 'From your drivers'},
])(
  'formats $inspectionCount and $orderCount as $expected',
  ({inspectionCount, orderCount, expected}) => {
    const panelCounts = [
      {noun: 'inspection', count: inspectionCount},
      {noun: 'bag order', count: orderCount},
    ];
    expect(formatReviewsSummary(panelCounts)).toBe(expected);
  },
);
