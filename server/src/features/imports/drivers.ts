import {textField, type DriverMatch} from '@vanside/contract';
import {groupBy, once} from 'es-toolkit';
import {normalizePhone} from './cells';
import type {Columns, FieldsOf, RowDriver} from './importer';
import {clipped, quoted, wordsOf} from './text';

const MOST_SHARERS = 5;
const KEY_CHARS = 200;

export const driverColumns = {
  driverExternalId: {
    label: 'Driver ID',
    names: ['Transporter ID', 'Driver ID', 'DA ID', 'Associate ID', 'Employee ID', 'Outside ID'],
    rule: textField('The driver ID', 300),
  },
  driverName: {
    label: 'Driver name',
    names: [
      'Driver name',
      'Delivery Associate',
      'Delivery Associate Name',
      'Driver',
      'DA Name',
      'Employee name',
      'Employee',
      'Full name',
      'Name',
    ],
    rule: textField("The driver's name", 300),
    only: 'file',
  },
  driverPhone: {
    label: 'Driver phone',
    names: ['Personal Phone Number', 'Phone', 'Phone number', 'Mobile', 'Cell'],
    rule: textField("The driver's phone", 300),
    only: 'file',
  },
} satisfies Columns;

export type Mention = FieldsOf<typeof driverColumns>;

export interface KnownDriver extends RowDriver {
  externalId: string | null;
  phone: string | null;
}

type Match = ({driver: RowDriver} | {problem: string}) & {matchKey?: string};

const idKey = (externalId: string) => `id:${externalId.toUpperCase()}`;
const phoneKey = (phone: string) => `phone:${phone}`;

/** Ignores case, accents, punctuation, spaces and "Last, First" order. */
function buildNameKey(name: string) {
  const firstNameFirst = name.split(',').reverse().join(' ');
  return `name:${wordsOf(firstNameFirst).join('')}`;
}

/** A shared route names its drivers as "A1|A2" and "Maya Chen|Theo Brandt". */
export function sharersIn(mention: Mention): Mention[] {
  const [ids, names, phones] = [
    mention.driverExternalId,
    mention.driverName,
    mention.driverPhone,
  ].map(text => text?.split('|'));
  const count = (ids ?? names ?? phones)?.length ?? 1;
  if (count === 1 || count > MOST_SHARERS) return [mention];
  // Lists of different lengths can't be paired up, so only the surest is used.
  const partOf = (parts: string[] | undefined, index: number) =>
    parts?.length === count ? parts[index]?.trim() : undefined;
  return Array.from({length: count}, (_, index) => ({
    driverExternalId: partOf(ids, index),
    driverName: partOf(names, index),
    driverPhone: partOf(phones, index),
  }));
}

/** Returns a function that finds drivers by key. The index is built on its first use. */
function createDriverLookup(
  drivers: KnownDriver[],
  getKey: (driver: KnownDriver) => string | null,
) {
  const getIndex = once(() => groupBy(drivers, driver => getKey(driver) ?? ''));
  return (key: string | undefined): KnownDriver[] => (key ? (getIndex()[key] ?? []) : []);
}

const onlyOne = (drivers: KnownDriver[]) => (drivers.length === 1 ? drivers[0] : undefined);

/** By outside id, then as staff matched it, then by phone, then by a unique name. Never a guess. */
export function createMatcher(drivers: KnownDriver[], matches: DriverMatch[]) {
  const findById = createDriverLookup(drivers, ({id}) => id);
  const findByExternalId = createDriverLookup(
    drivers,
    ({externalId}) => externalId && idKey(externalId),
  );
  const findByPhone = createDriverLookup(drivers, ({phone}) => phone && phoneKey(phone));
  const findByName = createDriverLookup(drivers, ({name}) => buildNameKey(name));
  const matchedIds = new Map(matches.map(({key, driverId}) => [key, driverId]));

  return ({driverExternalId: id, driverPhone: phone, driverName: name}: Mention): Match => {
    const byId = id && idKey(id);
    const holders = findByExternalId(byId);
    const holder = holders.find(({externalId}) => externalId === id) ?? onlyOne(holders);
    if (holder) return {driver: holder};

    const byPhone = phone && phoneKey(normalizePhone(phone));
    const byName = name && buildNameKey(name);
    // A name comes before a phone here, since work phones pass from driver to driver.
    const matchKey = clipped(byId || byName || byPhone || '', KEY_CHARS);
    if (!matchKey) return {problem: 'This row names no driver.'};
    const [matched] = findById(matchedIds.get(matchKey));
    if (matched) return {driver: matched, matchKey};

    const [phoneOwner] = findByPhone(byPhone);
    if (phoneOwner) return {driver: phoneOwner};

    const namesakes = findByName(byName);
    const namesake = onlyOne(namesakes);
    if (namesake && !(id && namesake.externalId)) return {driver: namesake};

    if (namesake) return {matchKey, problem: `${namesake.name} has another ID on the roster.`};
    if (namesakes.length > 1)
      return {matchKey, problem: `${namesakes.length} drivers have this name.`};
    const clue = id ? `the ID ${quoted(id)}` : `this ${name ? 'name' : 'phone number'}`;
    return {matchKey, problem: `No driver has ${clue}.`};
  };
}
