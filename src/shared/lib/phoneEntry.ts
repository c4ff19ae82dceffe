import {AsYouType, parseDigits, type CountryCode} from 'libphonenumber-js';

/** A phone number part way through being typed. */
export interface PhoneEntry {
  country: CountryCode;
  text: string;
  /** In E.164 form, as far as it goes. */
  value: string;
}

/** Formats what was typed or pasted. A whole number that starts with + brings its own country. */
export function enterPhone(typed: string, country: CountryCode, textBefore = ''): PhoneEntry {
  const digits = parseDigits(typed);
  const formatter = new AsYouType(country);
  const formatted = formatter.input(typed.includes('+') ? `+${digits}` : digits);
  const number = formatter.getNumber();
  const value = number?.number ?? digits;

  if (formatter.isInternational() && number?.isPossible()) {
    const own = number.country ?? number.getPossibleCountries()[0];
    if (own) return {country: own, text: number.formatNational(), value};
  }
  // Putting back the bracket that was just deleted would make Backspace stick.
  if (typed.length < textBefore.length) {
    return {country, text: formatted.replace(/[^\d+]+$/, ''), value};
  }
  // A number that lacks its leading 0 gets no spaces as it is typed.
  const text = formatted === digits && number?.isValid() ? number.formatNational() : formatted;
  return {country, text, value};
}
