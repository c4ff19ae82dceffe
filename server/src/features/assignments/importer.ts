import {ROUTE_DETAILS, dateInWords, formatRouteSummary} from '@vanside/contract';
import {memoize} from 'es-toolkit';
import {createBatchLookup} from '../../platform/batch-lookup';
import {changedFields} from '../../platform/records';
import {saveFleetSettings} from '../fleet';
import {RowProblem, defineDriverImporter, type Verdict} from '../imports';
import {lockRoster} from '../people';
import {columns} from './import-columns';
import {applyDefaults, loadImportDefaults} from './import-defaults';
import {findImportWarnings} from './import-warnings';
import {DETAIL_NAMES, formatDetailValue} from './notifications';
import {getDriverDayKey, planAssignments, type AssignmentRow, type AssignmentSave} from './plan';
import {writeAssignmentSaves} from './save';

/** "Start was 10:20 AM · Van added". */
function formatChanges({status, before, assignment}: AssignmentSave): string | undefined {
  if (status !== 'changed' || !before) return undefined;
  return changedFields(before, assignment, ROUTE_DETAILS)
    .map(field => {
      const previousValue = formatDetailValue(before, field);
      return `${DETAIL_NAMES[field]} ${previousValue ? `was ${previousValue}` : 'added'}`;
    })
    .join(' · ');
}

function buildRowResult(save: AssignmentSave): Verdict<AssignmentSave> {
  const {status, assignment} = save;
  const {date, routeCode, station, shiftStart, wave, vanId, staging} = assignment;
  return {
    status,
    key: getDriverDayKey(assignment),
    values: {date, routeCode, station, shiftStart, wave, vanId, staging},
    summary: formatRouteSummary(assignment),
    detail: formatChanges(save),
    write: save,
  };
}

/** The row rules of a routes file, a load-out sheet and `PUT /link/assignments`. */
export const routesImporter = defineDriverImporter({
  kind: 'routes',
  columns,
  sharedRows: true,
  titleOf: row => row.routeCode,

  async prepare(rows, context) {
    const {db, caller, now, today, isApplying} = context;
    if (isApplying) await lockRoster(db, caller.fleetId);

    const defaults = await loadImportDefaults(rows, context);
    const validRows = rows
      .map(row => applyDefaults(row, defaults))
      .filter((row): row is AssignmentRow => !(row instanceof RowProblem));
    const getPlan = await createBatchLookup(validRows, async distinctRows => {
      const plans = await planAssignments(db, caller, distinctRows, now);
      const saves = plans.filter(plan => plan.status !== 'problem');
      const warnings = await findImportWarnings(db, caller, saves);
      return plans.map(plan => ({
        plan,
        warnings: plan.status === 'problem' ? [] : warnings.get(plan),
      }));
    });
    const formatGroup = memoize((date: string) => dateInWords(date, 'ddd, MMM D'));
    const hasPastDate = validRows.some(({date}) => date < today);

    return {
      options: defaults.options,
      notes: hasPastDate
        ? ["Routes for a past day are kept as a record. Drivers aren't told."]
        : [],

      judge(row) {
        const assignmentRow = applyDefaults(row, defaults);
        if (assignmentRow instanceof RowProblem) throw assignmentRow;

        const {plan, warnings} = getPlan(assignmentRow);
        if (plan.status === 'problem') throw new RowProblem(plan.problem.message);
        return {...buildRowResult(plan), warnings, group: formatGroup(assignmentRow.date)};
      },

      async write(saves: AssignmentSave[]) {
        await writeAssignmentSaves(db, caller, saves, now);
        const {leadMinutes} = context.options;
        if (leadMinutes !== undefined) await saveFleetSettings(db, caller, {leadMinutes}, now);
      },
    };
  },
});
