import {limits, textField} from '@vanside/contract';
import {InvalidArgumentError} from 'commander';
import {parsePhoneNumberFromString} from 'libphonenumber-js';

export function parseName(text: string): string {
  const schema = textField('A name', limits.nameChars).required();
  if (schema.isValidSync(text)) return schema.cast(text);
  throw new InvalidArgumentError(`Give a name of 1 to ${limits.nameChars} characters.`);
}

export function parsePhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, 'US');
  if (phone?.isPossible()) return phone.number;
  throw new InvalidArgumentError('Give a full phone number, such as +12065550142.');
}

export function parseTimezone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Give a time zone by its name, such as America/Los_Angeles.');
  }
}
