import {randomUUID} from 'node:crypto';
import {routes, type ImportKind} from '@vanside/contract';
import {Refusal, found} from '../../platform/errors';
import {handle} from '../../platform/http';
import {runImportTransaction} from './applying';
import {findRecord, listProblems, listRecords} from './history';
import type {Importer} from './importer';
import {applyUpload, buildPreview, revised} from './previews';
import {clipped} from './text';
import {insertUpload, lockUpload, saveChoices} from './uploads';

const FILE_NAME_CHARS = 200;

const previewGone = () =>
  new Refusal(404, 'not_found', 'That preview is no longer here. Choose the file again.');

export function createHandlers(importers: Importer[]) {
  const importerOf = ({kind}: {kind: ImportKind}) =>
    found(
      importers.find(importer => importer.kind === kind),
      'kind of import',
    );

  return [
    handle(routes.previewImport, async ({caller, params, body, file, now}, services) => {
      const upload = {
        id: randomUUID(),
        kind: params.kind,
        fileName: clipped(file.name, FILE_NAME_CHARS),
        content: file.content,
        choices: body,
      };
      const preview = await buildPreview(importerOf(upload), upload, {...services, caller, now});
      await insertUpload(services.db, caller.fleetId, upload, now);
      return preview;
    }),

    handle(routes.reviseImport, ({caller, params, body, now}, services) =>
      runImportTransaction(services.db, async tx => {
        const work = {...services, db: tx, caller, now};
        const stored = await lockUpload(tx, caller.fleetId, params.id, now);
        if (!stored) throw previewGone();
        const upload = await revised(importerOf(stored), stored, body, work);
        await saveChoices(tx, upload);
        return buildPreview(importerOf(upload), upload, work);
      }),
    ),

    handle(routes.applyImport, ({caller, params, now}, services) =>
      runImportTransaction(services.db, async tx => {
        // A repeat finds the upload gone, and is answered with the record of the first.
        const upload = await lockUpload(tx, caller.fleetId, params.id, now);
        if (upload)
          await applyUpload(importerOf(upload), upload, {...services, db: tx, caller, now});
        const record = await findRecord(tx, caller.fleetId, params.id);
        if (!record) throw previewGone();
        return record;
      }),
    ),

    handle(routes.listImports, ({caller, query}, {db}) => listRecords(db, caller.fleetId, query)),

    handle(routes.listImportProblems, async ({caller, params, query}, {db}) => {
      found(await findRecord(db, caller.fleetId, params.id), 'import');
      return listProblems(db, caller.fleetId, params.id, query);
    }),
  ];
}
