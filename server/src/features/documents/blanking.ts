import {parsePhoneNumberWithError} from 'libphonenumber-js';

// The database lets a signed text change only by passages turning into exactly this.
const BLANK = '[removed]';

// Letters whose accent Unicode can't take off, each with what people type in its place.
const PLAIN_SPELLINGS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  ς: 'σ',
};

// These scripts put no space between a name and the next word.
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]`;
const WORD_LETTER = String.raw`[[\p{L}\p{M}]--${UNSPACED}]`;

const PHONE_SEPARATORS = String.raw`[\s\p{Pd}.\(\)\/]{0,3}`;

/** Lower case and without accents. */
function fold(text: string): string {
  const bare = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return bare.replace(/./gu, letter => PLAIN_SPELLINGS[letter] ?? letter);
}

function namePattern(name: string): string | undefined {
  // An apostrophe may be typed straight, curled or not at all. An initial is too common to blank.
  const parts = fold(name).match(/\p{L}(['’]?\p{L})+|\p{Lo}/gu);
  const anyPart = parts?.map(part => part.replace(/['’]/g, "['’]?")).join('|');
  return anyPart && `(?<!${WORD_LETTER})(${anyPart}){1,4}(?!${WORD_LETTER})`;
}

function phonePattern(phone: string): string {
  const {countryCallingCode, nationalNumber} = parsePhoneNumberWithError(phone);
  const spaced = (digits: string) => [...digits].join(PHONE_SEPARATORS);
  const country = String.raw`(\+|00)?${countryCallingCode}${PHONE_SEPARATORS}`;
  const areaCode = String.raw`\(?(0${PHONE_SEPARATORS})?${spaced(nationalNumber.slice(0, -7))}${PHONE_SEPARATORS}`;
  return String.raw`(?<!\d)((${country})?${areaCode})?${spaced(nationalNumber.slice(-7))}(?!\d)`;
}

/** Makes a function that takes each part of a name, and a phone number, out of any text. */
export function blankerFor({name, phone}: {name: string; phone: string | null}) {
  const patterns = [namePattern(name), phone && phonePattern(phone)].filter(Boolean);
  const mention = new RegExp(patterns.join('|') || '(?!)', 'gv');

  return (text: string): string => {
    // The search runs on a folded copy, whose every position leads back to one in the text.
    let folded = '';
    const origins: number[] = [];
    for (const {0: character, index} of text.matchAll(/./gsu)) {
      folded += fold(character);
      while (origins.length < folded.length) origins.push(index);
    }

    let blanked = '';
    let keptFrom = 0;
    for (const {0: match, index} of folded.matchAll(mention)) {
      blanked += text.slice(keptFrom, origins[index]) + BLANK;
      keptFrom = origins[index + match.length] ?? text.length;
    }
    return blanked + text.slice(keptFrom);
  };
}
