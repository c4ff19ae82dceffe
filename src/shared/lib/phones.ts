import {parsePhoneNumberFromString} from 'libphonenumber-js';

/** "(206) 555-0142" for a North American number, and "+44 7700 900123" for any other. */
export function phoneInWords(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.format(parsed.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
