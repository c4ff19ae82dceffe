import {parsePhoneNumberWithError} from 'libphonenumber-js';

// The trigger on `documents` accepts only this replacement in a signed text.
const PLACEHOLDER = '[removed]';

// Letters that NFD does not decompose, mapped to their usual ASCII spelling.
const TRANSLITERATIONS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  ς: 'σ',
};

// These scripts put no space between a name and the next word.
const UNSPACED_SCRIPTS = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]`;
const WORD_LETTER = String.raw`[[\p{L}\p{M}]--${UNSPACED_SCRIPTS}]`;

const PHONE_SEPARATORS = String.raw`[\s\p{Pd}.\(\)\/]{0,3}`;

function foldCaseAndAccents(text: string): string {
  const withoutMarks = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return withoutMarks.replace(/./gu, letter => TRANSLITERATIONS[letter] ?? letter);
}

function buildNamePattern(name: string): string | undefined {
  // An apostrophe may be typed straight, curled or not at all. An initial is too common to redact.
  const parts = foldCaseAndAccents(name).match(/\p{L}(['’]?\p{L})+|\p{Lo}/gu);
  const anyPart = parts?.map(part => part.replace(/['’]/g, "['’]?")).join('|');
  return anyPart && `(?<!${WORD_LETTER})(${anyPart}){1,4}(?!${WORD_LETTER})`;
}

function buildPhonePattern(phone: string): string {
  const {countryCallingCode, nationalNumber} = parsePhoneNumberWithError(phone);
  const allowSeparators = (digits: string) => [...digits].join(PHONE_SEPARATORS);
  const country = String.raw`(\+|00)?${countryCallingCode}${PHONE_SEPARATORS}`;
  const areaCode = String.raw`\(?(0${PHONE_SEPARATORS})?${allowSeparators(nationalNumber.slice(0, -7))}${PHONE_SEPARATORS}`;
  return String.raw`(?<!\d)((${country})?${areaCode})?${allowSeparators(nationalNumber.slice(-7))}(?!\d)`;
}

/** Returns a function that replaces each part of `name`, and `phone`, in a text. */
export function createRedactor({name, phone}: {name: string; phone: string | null}) {
  const alternatives = [buildNamePattern(name), phone && buildPhonePattern(phone)].filter(Boolean);
  const pattern = new RegExp(alternatives.join('|') || '(?!)', 'gv');

  return (text: string): string => {
    // Matching runs on a folded copy; `sourceIndexes` maps its indexes back to `text`.
    let folded = '';
    const sourceIndexes: number[] = [];
    for (const {0: character, index} of text.matchAll(/./gsu)) {
      folded += foldCaseAndAccents(character);
      while (sourceIndexes.length < folded.length) sourceIndexes.push(index);
    }

    let redacted = '';
    let copyFromIndex = 0;
    for (const {0: match, index} of folded.matchAll(pattern)) {
      redacted += text.slice(copyFromIndex, sourceIndexes[index]) + PLACEHOLDER;
      copyFromIndex = sourceIndexes[index + match.length] ?? text.length;
    }
    return redacted + text.slice(copyFromIndex);
  };
}
