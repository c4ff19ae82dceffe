import type {ImportPreview, ImportRevision} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {invalid, notFound} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import type {Services} from '../../platform/services';
import {applyEntries} from './applying';
import {columnsIn, fileEntries} from './entries';
import type {Importer} from './importer';
import {countRows} from './judging';
import {fleetDrivers, rememberChoices, rememberedLayout, withChoices} from './memory';
import {tableOf} from './tables';
import {quoted} from './text';
import {deleteUpload, type Upload} from './uploads';

interface Work extends Pick<Services, 'settings' | 'log'> {
  db: Db;
  caller: Caller;
  now: Date;
}

async function readUpload(
  importer: Importer,
  upload: Upload,
  {db, caller, now, settings, log}: Work,
) {
  const {columns, matches = [], ...options} = upload.choices;
  const layout = await rememberedLayout(db, caller.fleetId, upload.kind);
  const names = columnsIn('file', importer.columns).map(
    ([field, {label, names = []}]): [string, string[]] => [field, [...names, label, field]],
  );
  const table = await tableOf(
    {
      content: upload.content,
      names: Object.fromEntries(names),
      choices: withChoices(layout.columns, columns),
    },
    log,
  );

  const today = dateIn(caller.timezone, now);
  const dateOrder = options.dateOrder ?? layout.dateOrder ?? undefined;
  const read = await fileEntries(table, importer.columns, {
    timezone: caller.timezone,
    today,
    dateOrder,
  });
  const hasColumn = (field: string) => field in table.headerOf;
  const {fileName} = upload;
  return {
    table,
    read,
    context: {db, caller, now, settings, today, fileName, options, matches, hasColumn},
  };
}

const formatDuplicateNote = (header: string) =>
  `More than one column is called ${quoted(header)}. The first is used; change that under Columns.`;

export async function buildPreview(
  importer: Importer,
  upload: Upload,
  work: Work,
): Promise<ImportPreview> {
  const {table, read, context} = await readUpload(importer, upload, work);
  const {rows, options, notes} = await importer.judge(read.entries, {
    ...context,
    isApplying: false,
  });
  return {
    id: upload.id,
    kind: upload.kind,
    fileName: upload.fileName,
    counts: countRows(rows),
    options: {...read.options, ...options},
    notes: [...notes, ...read.notes, ...table.duplicateHeaders.map(formatDuplicateNote)],
    columns: columnsIn('file', importer.columns).map(([field, {label}]) => ({
      field,
      label,
      header: table.headerOf[field] ?? null,
    })),
    headers: table.headers,
    rows,
  };
}

/** The upload with a revision laid over its earlier choices. */
export async function revised(
  importer: Importer,
  upload: Upload,
  {columns = [], matches = [], ...options}: ImportRevision,
  {db, caller}: Pick<Work, 'db' | 'caller'>,
): Promise<Upload> {
  const fields = columnsIn('file', importer.columns).map(([field]) => field);
  if (columns.some(({field}) => field !== null && !fields.includes(field))) {
    throw invalid(`A column's field must be one of: ${fields.join(', ')}.`, 'columns');
  }
  if (matches.length > 0) {
    const driverIds = new Set((await fleetDrivers(db, caller.fleetId)).map(({id}) => id));
    if (matches.some(({driverId}) => !driverIds.has(driverId))) throw notFound('driver');
  }

  const earlier = upload.choices;
  const matchByKey = new Map(
    [...(earlier.matches ?? []), ...matches].map(match => [match.key, match]),
  );
  return {
    ...upload,
    choices: {
      ...earlier,
      ...options,
      columns: withChoices(earlier.columns ?? [], columns),
      matches: [...matchByKey.values()],
    },
  };
}

export async function applyUpload(importer: Importer, upload: Upload, work: Work): Promise<void> {
  const {read, context} = await readUpload(importer, upload, work);
  await applyEntries(upload.id, importer, read.entries, {...context, isApplying: true});
  await rememberChoices(work.db, work.caller.fleetId, upload);
  await deleteUpload(work.db, upload.id);
}
