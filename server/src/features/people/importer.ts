import {limits, type Person} from '@vanside/contract';
import {parsePhoneNumberWithError} from 'libphonenumber-js';
import {createBatchLookup} from '../../platform/batch-lookup';
import {RowProblem, defineImporter, type FieldsOf, type Verdict} from '../imports';
import {columns} from './import-columns';
import type {PersonRow, PersonSave} from './plan';
import {lockPeople, planPeople, writePersonSaves} from './save';

type ImportedRow = FieldsOf<typeof columns>;

function getFullName({name, firstName, lastName}: ImportedRow): string | undefined {
  return name ?? ([firstName, lastName].filter(Boolean).join(' ') || undefined);
}

function buildPersonRow(row: ImportedRow): PersonRow {
  const {phone, externalId, payrollId, active, role} = row;
  return {name: getFullName(row), phone, externalId, payrollId, active, role};
}

/** A row with no identifier would add the same person again on every import. */
function findRowError({name = '', externalId, phone}: PersonRow, isBatch: boolean) {
  if (isBatch && !externalId) return 'This row has no externalId.';
  if (!externalId && !phone) return 'This row has no personal phone number.';
  if (name.length > limits.nameChars) {
    return `The name can be at most ${limits.nameChars} characters.`;
  }
  return undefined;
}

function formatSummary({phone, externalId, role, active}: Person): string {
  const parts = [
    phone && parsePhoneNumberWithError(phone).formatNational(),
    externalId,
    role !== 'Driver' && role,
    !active && 'Inactive',
  ];
  return parts.filter(Boolean).join(' · ');
}

function listWarnings({status, person, changed}: PersonSave): string[] {
  const warnings = [];
  if (changed.includes('active')) warnings.push('This deactivates them and signs them out.');
  if (changed.includes('role')) warnings.push('This changes their role and signs them out.');
  if (status === 'new' && person.role !== 'Driver') warnings.push('They will have staff access.');
  return warnings;
}

function buildRowResult(save: PersonSave): Verdict<PersonSave> {
  const {status, person, changed} = save;
  const {name, phone, role, active, externalId, payrollId} = person;
  const changedLabels = changed.map(field => columns[field].label);
  return {
    status,
    key: person.id,
    title: name,
    values: {name, phone, role, active, externalId, payrollId},
    summary: formatSummary(person),
    detail: status === 'changed' ? `Changes: ${changedLabels.join(', ')}` : undefined,
    warnings: listWarnings(save),
    write: save,
  };
}

/** The row rules of a roster file and of `PUT /link/people`. */
export const rosterImporter = defineImporter({
  kind: 'roster',
  columns,
  titleOf: row => getFullName(row) ?? row.externalId,

  async prepare(rows, {db, caller, settings, now, isApplying, fileName}) {
    const isBatch = fileName === undefined;
    const editor = {...caller, feed: {secret: settings.secret}};
    const validRows = rows.map(buildPersonRow).filter(row => !findRowError(row, isBatch));
    if (isApplying) await lockPeople(db, caller.fleetId, validRows);
    const getPlan = await createBatchLookup(validRows, distinctRows =>
      planPeople(db, editor, distinctRows),
    );

    return {
      judge(row) {
        const personRow = buildPersonRow(row);
        const rowError = findRowError(personRow, isBatch);
        if (rowError) throw new RowProblem(rowError);

        const plan = getPlan(personRow);
        if (plan.status === 'problem') throw new RowProblem(plan.problem.message);
        return buildRowResult(plan);
      },
      write: (saves: PersonSave[]) => writePersonSaves(db, caller, saves, now),
    };
  },
});
