import {convertSchema} from '@sodaru/yup-to-json-schema';
import type {AnySchema} from 'yup';

type JsonSchema = ReturnType<typeof convertSchema>;
type Converters = Required<NonNullable<Parameters<typeof convertSchema>[1]>>['converters'];

/** A `mixed` schema is described only by its metadata: `item` from batchOf, or `jsonSchema`. */
const convertMixed: Converters['mixed'] = ({meta = {}}) => {
  if (!meta.item) return meta.jsonSchema;
  return {type: 'array', maxItems: meta.maxItems, items: convertToJsonSchema(meta.item)};
};

/** Corrects the converter's output in place, recursively. */
function normalizeSchema(schema: JsonSchema) {
  // yup reports an implicit default for every object.
  if (schema.type?.includes('object')) delete schema.default;
  // In JSON Schema, a nullable enum must list null among its values.
  if (schema.enum && schema.type?.includes('null')) schema.enum = [...schema.enum, null];

  if (schema.items) normalizeSchema(schema.items as JsonSchema);
  for (const [name, property] of Object.entries(
    (schema.properties ?? {}) as Record<string, JsonSchema>,
  )) {
    // yup reports a nested object as optional, although it is always present.
    if (property.properties) schema.required = [...new Set(schema.required).add(name)];
    normalizeSchema(property);
  }
}

export function convertToJsonSchema(schema: AnySchema): JsonSchema {
  // The library merges `converters` over its defaults, although its type requires all of them.
  const jsonSchema = convertSchema(schema, {converters: {mixed: convertMixed} as Converters});
  normalizeSchema(jsonSchema);
  return jsonSchema;
}
