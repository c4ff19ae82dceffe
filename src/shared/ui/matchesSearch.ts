const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whether each typed word is somewhere in `texts`, whatever its case and accents. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const searched = plain(texts.join(' '));
  return plain(search)
    .split(/\s+/)
    .every(word => searched.includes(word));
}
