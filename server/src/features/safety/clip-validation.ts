import {MEGABYTE, limits} from '@vanside/contract';
import {fileTypeFromBuffer} from 'file-type';
import {tooLarge, wrongType} from '../../platform/errors';

// Enough for the `ftyp` box that identifies an MP4 file.
const HEADER_BYTES = 32;

export function assertClipSize(byteCount: number): void {
  if (byteCount > limits.clipBytes) {
    throw tooLarge(`A clip can be at most ${limits.clipBytes / MEGABYTE} MB.`);
  }
}

async function assertMp4Header(header: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(header);
  if (fileType?.mime !== 'video/mp4') throw wrongType('A clip must be an MP4 video.');
}

/** Yields `source` unchanged, and throws as soon as it proves too large or not an MP4 file. */
export async function* validateClipStream(source: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let header = Buffer.alloc(0);
  let byteCount = 0;
  for await (const chunk of source) {
    byteCount += chunk.length;
    assertClipSize(byteCount);
    if (header.length < HEADER_BYTES) {
      header = Buffer.concat([header, chunk]).subarray(0, HEADER_BYTES);
      if (header.length === HEADER_BYTES) await assertMp4Header(header);
    }
    yield chunk;
  }
  if (header.length < HEADER_BYTES) await assertMp4Header(header);
}
