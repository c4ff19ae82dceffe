import {findPhoneNumbersInText, parsePhoneNumberFromString} from 'libphonenumber-js';
import {find as findUrls} from 'linkifyjs';

// Other schemes, such as file:, could open local files or other apps.
const ALLOWED_SCHEMES = /^(https?|mailto|tel):/i;

interface TextSegment {
  text: string;
  href?: string;
}

function findPhoneLinks(body: string, userPhone: string) {
  const defaultCountry = parsePhoneNumberFromString(userPhone)?.country;
  return findPhoneNumbersInText(body, {defaultCountry}).map(match => ({
    start: match.startsAt,
    end: match.endsAt,
    href: `tel:${match.number.number}`,
  }));
}

/** Splits `body` into text and links. National numbers use the country of `userPhone`. */
export function splitAtLinks(body: string, userPhone: string): TextSegment[] {
  const links = [...findUrls(body, {defaultProtocol: 'https'}), ...findPhoneLinks(body, userPhone)]
    .filter(link => ALLOWED_SCHEMES.test(link.href))
    .sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const {start, end, href} of links) {
    const overlapsPreviousLink = start < offset;
    if (overlapsPreviousLink) continue;
    segments.push({text: body.slice(offset, start)}, {text: body.slice(start, end), href});
    offset = end;
  }
  segments.push({text: body.slice(offset)});
  return segments.filter(segment => segment.text !== '');
}
