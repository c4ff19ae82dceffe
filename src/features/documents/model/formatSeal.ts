/** Splits the hex digest `seal` into groups of 8, which wrap and are easier to compare by eye. */
export const formatSeal = (seal: string) => seal.match(/.{1,8}/g)?.join(' ');
