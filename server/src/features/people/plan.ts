import {randomUUID} from 'node:crypto';
import type {Person, PersonChange} from '@vanside/contract';
import {invalid, notFound, type Refusal} from '../../platform/errors';
import {changedFields, withGiven} from '../../platform/records';
import {externalIdInUse, phoneInUse} from './refusals';

const EDITABLE_FIELDS = ['name', 'phone', 'role', 'active', 'externalId', 'payrollId'] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** An absent field leaves the stored value alone. */
export type PersonRow = PersonChange & {id?: string};

export interface PersonSave {
  status: 'new' | 'changed' | 'unchanged';
  person: Person;
  /** Empty for someone new. */
  changed: EditableField[];
}

type PersonPlan = PersonSave | {status: 'problem'; problem: Refusal; person?: Person};

interface Planning {
  fleetId: string;
  /** Everyone whom the rows could mean or collide with, in any fleet. */
  known: Person[];
  /** A feed's rows find their person by outside id or phone. By hand, a row with no id is someone new. */
  isFeed: boolean;
  refusalOf: (before: Person | undefined, after: Person) => Refusal | undefined;
}

const newPerson = (fleetId: string): Person => ({
  id: randomUUID(),
  fleetId,
  authSub: null,
  name: '',
  phone: null,
  role: 'Driver',
  active: true,
  externalId: null,
  payrollId: null,
  notifyRoute: true,
  notifySafety: true,
  notifyHR: true,
  deletedAt: null,
});

function indexBy(people: Person[], key: 'id' | 'phone' | 'externalId') {
  const index = new Map<unknown, Person>();
  const add = (person: Person) => void (person[key] && index.set(person[key], person));
  people.forEach(add);
  return {add, get: (value: string | null | undefined) => index.get(value)};
}

/** Decides, in order, what each row would do. Earlier rows claim their numbers and ids first. */
export function planRows(rows: PersonRow[], {fleetId, known, isFeed, refusalOf}: Planning) {
  const own = known.filter(person => person.fleetId === fleetId);
  const byId = indexBy(own, 'id');
  const byExternalId = indexBy(own, 'externalId');
  // An inactive person of another fleet holds no number against this one: saving releases it.
  const byPhone = indexBy(
    known.filter(person => person.active || person.fleetId === fleetId),
    'phone',
  );
  const planned = new Set<string>();

  function storedPersonOf({id, externalId, phone}: PersonRow) {
    if (id || !isFeed) return byId.get(id);
    const holder = byPhone.get(phone);
    const isSamePerson = holder?.fleetId === fleetId && !(externalId && holder.externalId);
    return byExternalId.get(externalId) ?? (isSamePerson ? holder : undefined);
  }

  function flawOf({id, name, phone, active, externalId}: Person) {
    if (planned.has(id)) return invalid('This person is already on an earlier row.');
    if (!name) return invalid('A new person needs a name.', 'name');
    if (active && !phone) return invalid('An active person needs a phone number.', 'phone');

    const holder = byPhone.get(phone);
    if (holder && holder.id !== id) {
      return holder.active
        ? phoneInUse()
        : phoneInUse('An inactive person on your roster has that number. Reactivate them instead.');
    }
    return (byExternalId.get(externalId)?.id ?? id) === id ? undefined : externalIdInUse();
  }

  return rows.map((row): PersonPlan => {
    const before = storedPersonOf(row);
    if (row.id && !before) return {status: 'problem', problem: notFound('person')};

    // A feed goes on listing a leaver's number long after their new employer has taken it.
    const change = isFeed && before?.phone === null ? {...row, phone: undefined} : row;
    const person = withGiven(before ?? newPerson(fleetId), change, EDITABLE_FIELDS);
    const problem = refusalOf(before, person) ?? flawOf(person);
    if (problem) return {status: 'problem', problem, person: byId.get(before?.id)};

    planned.add(person.id);
    byPhone.add(person);
    byExternalId.add(person);
    if (!before) return {status: 'new', person, changed: []};
    const changed = changedFields(before, person, EDITABLE_FIELDS);
    return {status: changed.length > 0 ? 'changed' : 'unchanged', person, changed};
  });
}
