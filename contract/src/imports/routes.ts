import {object} from 'yup';
import {STAFF, choiceField, idParams, limits, pageOf, pageQuery, route} from '../core';
import {
  IMPORT_KINDS,
  importOptions,
  importPreview,
  importProblem,
  importRecord,
  importRevision,
} from './schemas';

const kind = choiceField('The kind of import', IMPORT_KINDS);

export const importRoutes = {
  previewImport: route({
    method: 'POST',
    path: '/imports/:kind',
    summary: 'Reads a CSV or .xlsx file and tells what applying it would do',
    access: STAFF,
    params: object({kind: kind.required()}),
    upload: {maxBytes: limits.importBytes, label: 'An import file'},
    body: importOptions,
    status: 201,
    response: importPreview,
  }),
  reviseImport: route({
    method: 'PATCH',
    path: '/imports/:id',
    summary: "Changes a preview's options, columns or matches, and judges its rows again",
    access: STAFF,
    params: idParams,
    body: importRevision,
    response: importPreview,
  }),
  applyImport: route({
    method: 'POST',
    path: '/imports/:id/apply',
    summary: 'Writes all but the problem rows, in one transaction. Safe to repeat',
    access: STAFF,
    params: idParams,
    response: importRecord,
    topics: ['people', 'assignments', 'scores', 'safety-events', 'connections'],
  }),
  listImports: route({
    method: 'GET',
    path: '/imports',
    summary: 'The files and batches that were applied',
    access: STAFF,
    query: pageQuery.shape({kind}),
    response: pageOf(importRecord),
    topics: ['connections'],
  }),
  listImportProblems: route({
    method: 'GET',
    path: '/imports/:id/problems',
    summary: 'The first rows that an import left out, and why',
    access: STAFF,
    params: idParams,
    query: pageQuery,
    response: pageOf(importProblem),
    topics: ['connections'],
  }),
};
