import {describe, expect, test} from 'vitest';
import {cell, dateInName, weekInName} from '.';
import type {CellReader, FileColumn} from './reader';

const parseCell = (reader: CellReader, text: string, column: Partial<FileColumn> = {}) =>
  reader({
    label: 'Value',
    texts: [text],
    timezone: 'America/Los_Angeles',
    today: '2027-01-07',
    askDateOrder: () => undefined,
    note: () => undefined,
    ...column,
  })(text);

describe('numbers', () => {
  test.each(['96.5', '96,5', '96.5%', '96,5 %', '0.965', '9.65E+01', '９６.５'])(
    '%s parses as 96.5 %%',
    text => {
      expect(parseCell(cell.percent, text)).toBe(96.5);
    },
  );

  test('a fraction in a column of percentages is ambiguous', () => {
    expect(() => parseCell(cell.percent, '0.96', {texts: ['98', '0.96']})).toThrow('96% or 0.96%');
  });

  test.each(['NaN', 'Infinity', '0x10', 'about 96', '#DIV/0!', '1.2.3', '9 6'])(
    '%s is rejected',
    text => {
      expect(() => parseCell(cell.smallNumber, text)).toThrow("isn't a number");
    },
  );

  test.each(['2500', '2,500', '2 500', '2,500.0', '2.500,0', '2500,0'])(
    '%s parses as 2500',
    text => {
      expect(parseCell(cell.largeNumber, text)).toBe(2_500);
    },
  );

  test.each(['2.500', '2,500'])('%s is ambiguous in a semicolon-separated file', text => {
    expect(() => parseCell(cell.largeNumber, text, {separator: ';'})).toThrow(
      'thousands or decimals',
    );
  });
});

describe('phone numbers', () => {
  test.each(['(206) 555-0100', '206.555.0100', '+1 206 555 0100', '2065550100.0', '2,065,550,100'])(
    '%s parses as E.164',
    text => {
      expect(parseCell(cell.phone, text)).toBe('+12065550100');
    },
  );
});

describe('dates', () => {
  test.each([
    '2026-12-13',
    '2026/12/13',
    '20261213',
    '12/13/2026',
    '12/13/26',
    '13.12.2026',
    '13-Dec-26',
    'Sunday, DECEMBER 13th, 2026',
    '2026-12-13 00:00:00',
    '46369',
  ])('%s parses as 2026-12-13', text => {
    expect(parseCell(cell.date, text)).toBe('2026-12-13');
  });

  test.each(['2026-02-30', 'Dec 13', '13/13/2026', 'soon'])('%s is rejected', text => {
    expect(() => parseCell(cell.date, text)).toThrow("isn't a date");
  });

  test("an ambiguous date takes the order of its column's other dates", () => {
    expect(parseCell(cell.date, '01/07/2027', {texts: ['25/06/2027']})).toBe('2027-07-01');
  });

  test('an ambiguous date takes the dateOrder option', () => {
    expect(parseCell(cell.date, '01/07/2027', {askDateOrder: () => 'month-first'})).toBe(
      '2027-01-07',
    );
  });

  test('an ambiguous date without a known order is rejected with both candidates', () => {
    expect(() => parseCell(cell.date, '01/07/2027')).toThrow('could be Jan 7 or Jul 1');
  });

  test('the date is parsed from a file name', () => {
    expect(dateInName('Routes_DXY3_2027-01-07_06_45.xlsx')).toBe('2027-01-07');
    expect(dateInName('load-out.csv')).toBeUndefined();
  });
});

describe('weeks', () => {
  test.each([
    '2026-W38',
    '2026W38',
    '2026-38',
    '202638',
    'Week 38',
    'wk38',
    '38',
    'W38 2026',
    'Week of Sept 13, 2026',
    '9/13/2026 - 9/19/2026',
  ])('%s starts on September 13', text => {
    expect(parseCell(cell.week, text)).toBe('2026-09-13');
  });

  test.each([
    ['2026-W01', '2025-12-28'],
    ['2026-W53', '2026-12-27'],
    ['2027-W01', '2027-01-03'],
    ['2025-W01', '2024-12-29'],
  ])('%s starts on %s, the day before the ISO week', (text, expectedDate) => {
    expect(parseCell(cell.week, text)).toBe(expectedDate);
  });

  test.each(['2026-W54', '2025-W53', '2026-W00'])('%s does not exist', text => {
    expect(() => parseCell(cell.week, text)).toThrow("isn't a week");
  });

  test.each(['12/06/2026', '06/12/2026'])('%s resolves to the candidate that is a Sunday', text => {
    expect(parseCell(cell.week, text)).toBe('2026-12-06');
  });

  test('the week is parsed from a file name', () => {
    expect(weekInName('Overview_DXY3_2026-W51.csv', '2027-01-07')).toBe('2026-12-13');
    expect(weekInName('scorecard-week-51.xlsx', '2027-01-07')).toBe('2026-12-13');
    expect(weekInName('overview 2.csv', '2027-01-07')).toBeUndefined();
  });
});

describe('times', () => {
  test.each([
    ['10:20am', '10:20'],
    ['12:05pm', '12:05'],
    ['12:05 a.m.', '00:05'],
    ['9 PM', '21:00'],
    ['0950', '09:50'],
    ['09:50:00', '09:50'],
    ['0.40972222', '09:50'],
    ['2027-01-07 13:10:00', '13:10'],
  ])('%s parses as %s', (text, expectedTime) => {
    expect(parseCell(cell.time, text)).toBe(expectedTime);
  });

  test.each(['24:00', '13:00 pm', '9', '9:75'])('%s is rejected', text => {
    expect(() => parseCell(cell.time, text)).toThrow("isn't a time");
  });

  test.each([
    '2026-12-13 10:10:07',
    '12/13/2026 10:10:07 AM',
    'Dec 13, 2026 at 10:10:07 am',
    '2026-12-13T18:10:07.000Z',
    '2026-12-13T13:10:07-05:00',
    '46369.423692130',
  ])("%s is parsed in the fleet's time zone unless it has an offset", text => {
    expect(parseCell(cell.instant, text)).toBe('2026-12-13T18:10:07.000Z');
  });
});
