import type {Feature} from '../../platform/feature';
import type {Importer} from './importer';
import {deleteExpiredImportsJob} from './jobs';
import {createHandlers} from './routes';

export {applyBatch, lockImports} from './applying';
export {cell, dateInName, weekInName} from './cells';
export {defineDriverImporter, defineImporter} from './define';
export {deleteImportedPersonData} from './person-data';
export {listRecords} from './history';
export type {Columns, DriverFieldsOf, FieldsOf, ImportContext, Verdict} from './importer';
export {RowProblem, needed} from './problems';

/** Each kind's columns and row rule live with its own feature, and are handed in. */
export const createImportsFeature = (importers: Importer[]): Feature => ({
  handlers: createHandlers(importers),
  jobs: [deleteExpiredImportsJob],
});
