import {isDeepStrictEqual} from 'node:util';
import type {ImportRow, RowCounts} from '@vanside/contract';
import type {Entry, Judgement, Plan} from './importer';
import {mapInChunks} from './map-in-chunks';
import {RowProblem, orProblem} from './problems';

/** Puts each entry to the plan's row rule, and gathers what is to be written. */
export async function judgeEntries<Fields, Write>(
  entries: Entry[],
  fieldsOf: (entry: Entry) => Fields,
  prepare: (rows: Fields[]) => Promise<Plan<Fields, Write>>,
): Promise<Judgement> {
  const plan = await prepare(entries.filter(({problem}) => !problem).map(fieldsOf));
  const firstRows = new Map<string, ImportRow>();
  const writes: Write[] = [];

  const rows = await mapInChunks(entries, (entry): ImportRow => {
    const {row, title, matchKey, fields, driver} = entry;
    const whose = driver && {driverId: driver.id, driverExternalId: fields.driverExternalId};
    const asProblem = (problem: string): ImportRow => {
      return {row, status: 'problem', values: {...fields, ...whose}, problem, title, matchKey};
    };
    if (entry.problem) return asProblem(entry.problem);
    const verdict = orProblem(() => plan.judge(fieldsOf(entry)));
    if (verdict instanceof RowProblem) return asProblem(verdict.message);

    const {key, write, ...shown} = verdict;
    const judged = {row, title, matchKey, ...shown, values: {...whose, ...shown.values}};
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, judged);
      if (write !== undefined) writes.push(write);
      return judged;
    }
    return isDeepStrictEqual(first.values, judged.values)
      ? {...judged, status: 'unchanged', detail: `Repeats row ${first.row}`}
      : asProblem(`Row ${first.row} is about the same thing and says otherwise.`);
  });

  const {options = {}, notes = []} = plan;
  return {rows, options, notes, write: () => plan.write(writes)};
}

export function countRows(rows: ImportRow[]): RowCounts {
  const counts = {new: 0, changed: 0, unchanged: 0, incomplete: 0, problem: 0};
  for (const {status} of rows) counts[status] += 1;
  return counts;
}
