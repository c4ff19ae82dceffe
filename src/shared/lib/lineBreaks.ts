const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';
const NON_BREAKING_HYPHEN = '\u2011';

/** Lets `text` wrap only after a " · ", so that "9:50 AM" and "V-209" each stay on one line. */
export function preventSegmentBreaks(text: string): string {
  return text
    .split(SEPARATOR)
    .map(segment => segment.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', NON_BREAKING_HYPHEN))
    .join(`${NO_BREAK_SPACE}· `);
}
