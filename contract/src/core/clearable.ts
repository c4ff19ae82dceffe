import type {StringSchema} from 'yup';

/** An optional text that is cleared by sending null, or by emptying its field in a form. */
export const clearable = (field: StringSchema) =>
  field.transform((sent: unknown) => (sent === '' ? null : sent)).nullable();
