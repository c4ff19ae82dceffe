import type {RosterEntry} from '@vanside/contract';
import {buildSummary, mostPressingFirst, narrowed} from './filters';
import {getRowContent} from './rowContent';
import {createSectionTitleGetter} from './sections';

const ROUTE = {
  routeCode: 'CX1',
  station: 'DWA7',
  shiftStart: '09:50',
  wave: null,
  vanId: null,
  staging: null,
  isSeen: true,
};

const person = (name: string, entry: Partial<RosterEntry> = {}): RosterEntry => ({
  id: name,
  name,
  role: 'Driver',
  active: true,
  assignment: null,
  inspection: null,
  absence: null,
  ...entry,
});

const MOST_PRESSING_FIRST = [
  person('Called out', {assignment: ROUTE, absence: 'CallOut'}),
  person('Failed', {assignment: ROUTE, inspection: {id: 'a', openDefects: 1}}),
  person('Minh Nguyễn'),
  person('Not seen', {assignment: {...ROUTE, isSeen: false}}),
  person('Due', {assignment: {...ROUTE, vanId: 'V-218'}}),
  person('Ready', {assignment: ROUTE, inspection: {id: 'b', openDefects: 0}}),
  person('On leave', {absence: 'TimeOff'}),
  person('Dispatcher', {role: 'Dispatcher'}),
  person('Left', {active: false}),
];
const PEOPLE = [...MOST_PRESSING_FIRST].reverse();

const namesIn = (people: RosterEntry[]) => people.map(({name}) => name);

it('puts those who need dispatch first', () => {
  expect(mostPressingFirst(PEOPLE)).toEqual(MOST_PRESSING_FIRST);
});

it('counts nobody who is away as routed, due or lacking a route', () => {
  const {stats, chips} = buildSummary(PEOPLE, true);
  expect(stats.map(({label, value}) => `${value} ${label}`)).toEqual([
    '4 Routed',
    '2 Inspected',
    '1 No route',
    '1 Called out',
  ]);
  expect(chips.filter(({count}) => count).map(({label, count}) => `${count} ${label}`)).toEqual([
    '1 Not seen',
    '2 Inspection due',
    '1 Failed',
  ]);
});

it('shows a call-out on the row of a driver whose inspection failed', () => {
  const entry = person('Failed', {absence: 'CallOut', inspection: {id: 'a', openDefects: 1}});
  expect(getRowContent(entry, true)).toMatchObject({
    subtitle: 'Called out',
    badge: {label: '1 fail'},
  });
});

function listSectionTitles(isToday: boolean) {
  const getSectionTitle = createSectionTitleGetter(MOST_PRESSING_FIRST, isToday);
  return [...new Set(MOST_PRESSING_FIRST.map(getSectionTitle))];
}

it('titles each section with its entry count', () => {
  expect(listSectionTitles(true)).toEqual([
    'Need you · 3',
    'Not ready · 2',
    'Ready · 1',
    'Off · 1',
    'Staff · 1',
    'Inactive · 1',
  ]);
});

it('counts a seen route as ready on a future date', () => {
  expect(listSectionTitles(false)).toContain('Ready · 2');
});

it('searches names without accents, and vans, within the chosen group', () => {
  expect(namesIn(narrowed(PEOPLE, 'all', 'nguyen'))).toEqual(['Minh Nguyễn']);
  expect(namesIn(narrowed(PEOPLE, 'inspectionDue', 'v-218'))).toEqual(['Due']);
  expect(narrowed(PEOPLE, 'noRoute', 'v-218')).toEqual([]);
});

it('lists someone who has left only when searched or filtered for', () => {
  expect(namesIn(narrowed(PEOPLE, 'all', ''))).not.toContain('Left');
  expect(namesIn(narrowed(PEOPLE, 'all', 'left'))).toEqual(['Left']);
  expect(namesIn(narrowed(PEOPLE, 'inactive', ''))).toEqual(['Left']);
});
