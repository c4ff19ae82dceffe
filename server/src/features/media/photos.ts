import {MEGABYTE, limits} from '@vanside/contract';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {tooLarge, wrongType} from '../../platform/errors';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const FULL_EDGE = 2_048;
const THUMBNAIL_EDGE = 480;

const within = (edge: number) =>
  ({width: edge, height: edge, fit: 'inside', withoutEnlargement: true}) as const;

function damaged(): never {
  throw wrongType("That picture is damaged and can't be read. Take it again.");
}

/** Re-encodes an upload: upright, bounded in size, and without its metadata, such as a location. */
export async function preparePhoto(upload: Buffer) {
  const type = (await fileTypeFromBuffer(upload).catch(damaged))?.mime;
  if (!type || !ACCEPTED_TYPES.includes(type))
    throw wrongType('A photo must be a JPEG, PNG or WebP picture.');

  const {width, height} = await sharp(upload, {limitInputPixels: false}).metadata().catch(damaged);
  if (width * height > limits.photoPixels) {
    throw tooLarge(`A photo can be at most ${limits.photoPixels / 1_000_000} megapixels.`);
  }

  // A small PNG is a signature or a screenshot, whose edges JPEG would smear.
  const format = type === 'image/png' && upload.length < MEGABYTE ? 'png' : 'jpeg';
  const full = await sharp(upload, {limitInputPixels: limits.photoPixels, failOn: 'error'})
    .autoOrient()
    .resize(within(FULL_EDGE))
    .flatten({background: 'white'})
    .toFormat(format)
    .toBuffer()
    .catch(damaged);
  const thumbnail = await sharp(full).resize(within(THUMBNAIL_EDGE)).toBuffer();
  return {contentType: `image/${format}`, full, thumbnail};
}
