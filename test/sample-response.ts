import {addDays} from '@vanside/contract';
import {ArraySchema, ObjectSchema, type Schema} from 'yup';

interface SampleContext {
  today: string;
  fieldName?: string;
  /** The index in the nearest array. Nullable fields are set at index 0, and null after it. */
  index?: number;
}

const ARRAY_LENGTH = 2;

export const getSampleId = (index = 0) => `7d1f0c52-3b9e-4a67-8c21-5e4d9b0a6f1${index}`;

function buildSampleString(schema: Schema, {today, fieldName, index = 0}: SampleContext) {
  const {oneOf, meta, tests} = schema.describe();
  if (oneOf.length > 0) return oneOf[index % oneOf.length];
  if (tests.some(({name}) => name === 'matches')) return '09:50';

  switch (meta?.jsonSchema?.format) {
    case 'uuid':
      return getSampleId(index);
    case 'date':
      return addDays(today, -7 * index);
    case 'date-time':
      return `${today}T00:00:00.000Z`;
    default:
      return `${fieldName} ${index}`;
  }
}

/** Builds a value that satisfies a route's response `schema`. */
export function buildSampleResponse(schema: Schema, context: SampleContext): unknown {
  const {fieldName, index = 0} = context;
  if (fieldName === 'nextCursor' || (index > 0 && schema.spec.nullable)) return null;

  if (schema instanceof ObjectSchema) {
    return Object.fromEntries(
      Object.entries(schema.fields).map(([name, field]) => [
        name,
        buildSampleResponse(field as Schema, {...context, fieldName: name}),
      ]),
    );
  }
  if (schema instanceof ArraySchema) {
    return Array.from({length: ARRAY_LENGTH}, (_, itemIndex) =>
      buildSampleResponse(schema.innerType as Schema, {...context, index: itemIndex}),
    );
  }
  if (schema.type === 'number') return index + 1;
  if (schema.type === 'boolean') return index === 0;
  return buildSampleString(schema, context);
}
