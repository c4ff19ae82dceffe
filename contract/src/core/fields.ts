import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {array, boolean, number, object, string, type ISchema, type StringSchema} from 'yup';
import {isCalendarDate} from './dates';
import {formatNumber} from './numbers';

// Rules for what people and systems send. Each is optional until `.required(message)` is added,
// and each message is fit to show beside a form field.

// yup would turn 5 into "5" and "true" into true. In JSON, a wrong type is a mistake to report.
const asSent = (_cast: unknown, sent: unknown) => sent;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function checkedString(message: string, isValid: (value: string) => boolean) {
  return string()
    .transform(asSent)
    .typeError(message)
    .nonNullable(message)
    .test({name: 'format', message, skipAbsent: true, test: value => isValid(value ?? '')});
}

export function textField(label: string, maxChars: number) {
  return string()
    .transform((_cast, sent: unknown) => (typeof sent === 'string' ? sent.trim() : sent))
    .typeError(`${label} must be text.`)
    .nonNullable(`${label} must be text.`)
    .max(maxChars, `${label} can be at most ${formatNumber(maxChars)} characters.`)
    .test(
      'storable',
      `${label} has a character that can't be saved.`,
      value => !UNSTORABLE.test(value ?? ''),
    );
}

/** An optional text that is cleared by sending null, or by emptying its field in a form. */
export const makeClearable = (field: StringSchema) =>
  field.transform((sent: unknown) => (sent === '' ? null : sent)).nullable();

export function numberField(label: string, min: number, max: number) {
  const outOfRange = `${label} must be from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return number()
    .transform(asSent)
    .typeError(`${label} must be a number.`)
    .nonNullable(`${label} must be a number.`)
    .min(min, outOfRange)
    .max(max, outOfRange);
}

export const wholeField = (label: string, min: number, max: number) =>
  numberField(label, min, max).integer(`${label} must be a whole number.`);

/** A whole number in a query string or a multipart field, where everything arrives as text. */
export const wholeParam = (label: string, min: number, max: number) =>
  wholeField(label, min, max).transform((sent: unknown) =>
    typeof sent === 'string' && sent !== '' ? Number(sent) : sent,
  );

export const flagField = (label: string) =>
  boolean().transform(asSent).typeError(`${label} must be true or false.`);

/** A flag in a query string or a multipart field. */
export const flagParam = (label: string) => boolean().typeError(`${label} must be true or false.`);

export function choiceField<const Choice extends string>(
  label: string,
  choices: readonly Choice[],
) {
  const message = `${label} must be one of: ${choices.join(', ')}.`;
  return string().transform(asSent).typeError(message).oneOf(choices, message);
}

/**
 * yup validates every item of an over-long list, which for a 1 MB body blocks the event loop for
 * seconds. Truncating to `maxLength + 1` items bounds that work, and `max` still fails.
 */
export function listField<Item>(item: ISchema<Item>, maxLength: number, maxLengthMessage: string) {
  return array(item)
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value))
    .max(maxLength, maxLengthMessage);
}

// Lower case, as PostgreSQL writes ids, so that comparing two as text is safe.
export const idField = (label: string) =>
  checkedString(`${label} must be a UUID.`, value => UUID.test(value)).transform((sent: unknown) =>
    typeof sent === 'string' ? sent.toLowerCase() : sent,
  );

export const dateField = (label: string) =>
  checkedString(`${label} must be a real date, written as YYYY-MM-DD.`, isCalendarDate).meta({
    jsonSchema: {format: 'date'},
  });

export const timeField = (label: string) =>
  checkedString(`${label} must be a time of day, written as HH:MM.`, value =>
    TIME_OF_DAY.test(value),
  ).meta({jsonSchema: {pattern: TIME_OF_DAY.source}});

export const instantField = (label: string) =>
  checkedString(
    `${label} must be a time with its zone, such as 2027-01-07T17:50:00Z.`,
    value => INSTANT.test(value) && isCalendarDate(value.slice(0, 10)),
  ).meta({jsonSchema: {format: 'date-time'}});

// Only the canonical E.164 spelling passes, so that one number can't be on file twice.
export const phoneField = () =>
  checkedString('Enter a full phone number, with its area code.', value => {
    const parsed = parsePhoneNumberFromString(value);
    return parsed?.number === value && parsed.isPossible();
  }).meta({jsonSchema: {description: 'An E.164 number, such as +12065550142.'}});

export const idParams = object({id: idField('The id').required()});

/** The idempotency key of a create. */
export const clientIdField = idField('The client id').required('The client id is missing.');
