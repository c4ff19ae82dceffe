import {object} from 'yup';
import {DRIVERS, ROLES, STAFF, aNumber, idParams, listOf, pageOf, route} from '../core';
import {inspectionBody, inspectionsQuery, resolveDefectBody} from './inputs';
import {inspectionSchema, vanSchema} from './schemas';

const topics = ['inspections'] as const;

export const inspectionRoutes = {
  submitInspection: route({
    method: 'POST',
    path: '/inspections',
    summary: "Files the day's inspection; a 409 carries the one already filed as `inspection`",
    access: DRIVERS,
    body: inspectionBody,
    status: 201,
    response: inspectionSchema,
    topics,
  }),
  listInspections: route({
    method: 'GET',
    path: '/inspections',
    summary: 'Inspections, by driver, van or day',
    access: ROLES,
    query: inspectionsQuery,
    response: pageOf(inspectionSchema),
    topics,
  }),
  getInspection: route({
    method: 'GET',
    path: '/inspections/:id',
    summary: 'One inspection, with its defects',
    access: ROLES,
    params: idParams,
    response: inspectionSchema,
    topics,
  }),
  listFailedInspections: route({
    method: 'GET',
    path: '/failed-inspections',
    summary: 'Inspections with a Fail, those with an open defect first',
    access: STAFF,
    query: inspectionsQuery,
    response: pageOf(inspectionSchema),
    topics,
  }),
  countFailedInspections: route({
    method: 'GET',
    path: '/failed-inspections/count',
    summary: 'How many inspections have an open defect',
    access: STAFF,
    response: object({open: aNumber}),
    topics,
  }),
  resolveDefect: route({
    method: 'POST',
    path: '/defects/:id/resolve',
    summary: 'Closes a defect as repaired or as needing no repair, and answers with its inspection',
    access: STAFF,
    params: idParams,
    body: resolveDefectBody,
    response: inspectionSchema,
    topics,
  }),
  listVans: route({
    method: 'GET',
    path: '/vans',
    summary: "The fleet's inspected vans, each with its last reading, open defects and new repairs",
    access: ROLES,
    response: object({items: listOf(vanSchema)}),
    topics,
  }),
};
