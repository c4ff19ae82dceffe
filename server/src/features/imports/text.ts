const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff\p{Cs}]/gu;
const QUOTED_CHARS = 40;

/** One line of text, without stray spaces or characters that nobody can see. */
export const tidied = (text: string) =>
  text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

export const clipped = (text: string, maxChars: number) =>
  tidied(text.length > maxChars ? `${text.slice(0, maxChars - 1)}…` : text);

export const quoted = (text: string) => `“${clipped(text, QUOTED_CHARS)}”`;

/** The words of a text, without case, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];
