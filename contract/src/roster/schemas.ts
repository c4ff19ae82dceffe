import {object, type InferType} from 'yup';
import {ABSENCE_TYPES, ROUTE_DETAILS, assignmentSchema} from '../assignments';
import {aFlag, aNumber, anId, oneOf} from '../core';
import {personSchema} from '../people';

export const rosterEntrySchema = personSchema.pick(['id', 'name', 'role', 'active']).shape({
  assignment: assignmentSchema
    .pick([...ROUTE_DETAILS])
    .shape({isSeen: aFlag})
    .nullable(),
  inspection: object({id: anId, openDefects: aNumber}).nullable(),
  absence: oneOf(ABSENCE_TYPES).nullable(),
});
export type RosterEntry = InferType<typeof rosterEntrySchema>;
