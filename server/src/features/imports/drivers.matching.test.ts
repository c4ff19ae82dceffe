import {describe, expect, test} from 'vitest';
import {createMatcher, sharersIn, type Mention} from './drivers';

const DRIVERS = [
  {id: 'ines', name: "Inés O'Neil", externalId: 'A1', phone: '+12065550101', active: true},
  {id: 'kofi', name: 'Kofi Mensah', externalId: null, phone: '+12065550102', active: true},
  {id: 'sam', name: 'Sam Lee', externalId: 'A3', phone: '+12065550103', active: true},
  {id: 'other-sam', name: 'Sam Lee', externalId: null, phone: '+12065550104', active: true},
];

describe('automatic matching', () => {
  const matchDriver = createMatcher(DRIVERS, []);

  test.each<[Mention, string]>([
    [{driverExternalId: 'a1', driverPhone: '2065550102', driverName: 'Sam Lee'}, 'ines'],
    [{driverPhone: '(206) 555-0104', driverName: 'Kofi Mensah'}, 'other-sam'],
    [{driverName: 'INES O’NEIL'}, 'ines'],
    [{driverName: 'Ines O Neil'}, 'ines'],
    [{driverName: 'Mensah, Kofi'}, 'kofi'],
    [{driverExternalId: 'B9', driverName: 'Kofi Mensah'}, 'kofi'],
  ])('%j matches %s', (fields, expectedId) => {
    expect(matchDriver(fields)).toMatchObject({driver: {id: expectedId}});
  });

  test.each<[Mention, string]>([
    [
      {driverExternalId: 'B9', driverName: "Inés O'Neil"},
      "Inés O'Neil has another ID on the roster.",
    ],
    [{driverName: 'Sam Lee'}, '2 drivers have this name.'],
    [{driverName: 'K. Mensah'}, 'No driver has this name.'],
    [{}, 'This row names no driver.'],
  ])('%j matches no driver', (fields, expectedProblem) => {
    expect(matchDriver(fields)).toMatchObject({problem: expectedProblem});
  });
});

describe('a manual match', () => {
  const matchDriver = createMatcher(DRIVERS, [
    {key: 'id:B9', driverId: 'kofi'},
    {key: 'id:A1', driverId: 'kofi'},
  ]);

  test('resolves an externalId that is not on the roster', () => {
    expect(matchDriver({driverExternalId: 'B9'})).toMatchObject({driver: {id: 'kofi'}});
  });

  test('does not override an externalId that is on the roster', () => {
    expect(matchDriver({driverExternalId: 'A1'})).toMatchObject({driver: {id: 'ines'}});
  });
});

describe('a row with several drivers', () => {
  test('pairs ids and names by index', () => {
    expect(sharersIn({driverExternalId: 'A1 | A3', driverName: 'Inés|Sam'})).toEqual([
      {driverExternalId: 'A1', driverName: 'Inés'},
      {driverExternalId: 'A3', driverName: 'Sam'},
    ]);
  });

  test('ignores the names when their count differs from the id count', () => {
    expect(sharersIn({driverExternalId: 'A1|A3', driverName: 'Inés'})).toEqual([
      {driverExternalId: 'A1'},
      {driverExternalId: 'A3'},
    ]);
  });
});
