import {SIGNATURE_MIN_SPAN} from '@vanside/contract';
import sharp from 'sharp';

// Of 255. Less than this between a mark and its background is compression noise, not ink.
const INK_CONTRAST = 48;

const cropToInk = (image: Buffer) => sharp(image).trim({threshold: INK_CONTRAST, lineArt: true});

/** False for an image of one colour, and for one that holds only a dot. */
export async function holdsSignature(image: Buffer): Promise<boolean> {
  // Trimming leaves an image of one colour whole, so that case needs a check of its own.
  const [{channels}, {info: inked}] = await Promise.all([
    sharp(image).stats(),
    cropToInk(image).raw().toBuffer({resolveWithObject: true}),
  ]);
  return (
    channels.some(({min, max}) => max - min > INK_CONTRAST) &&
    Math.max(inked.width, inked.height) >= SIGNATURE_MIN_SPAN
  );
}

/** Null for a damaged file, which must not keep the record, and its broken seal, from printing. */
export const printableSignature = (image: Buffer) =>
  cropToInk(image)
    .png()
    .toBuffer()
    .catch(() => null);
