import {ValidationError, type InferType, type Schema} from 'yup';
import {Refusal, invalid} from './errors';

const MOST_FIELD_ERRORS = 20;

/** Checks outside input against its contract schema, dropping fields that the schema lacks. */
export function validate<S extends Schema>(schema: S, input: unknown): InferType<S> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw invalid('Send a JSON object.');
  }
  try {
    return schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    }) as unknown;
  } catch (error) {
    // yup itself throws on some shapes, such as nesting too deep to print in a message.
    if (!ValidationError.isError(error)) throw invalid("That request isn't in a form we can read.");
    const fields: Record<string, string> = {};
    for (const {path, message} of error.inner.slice(0, MOST_FIELD_ERRORS)) {
      if (path) fields[path] ??= message;
    }
    throw new Refusal(400, 'invalid', error.errors[0] ?? error.message, {fields});
  }
}
