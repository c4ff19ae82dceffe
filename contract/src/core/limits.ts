export const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBytes: MEGABYTE,
  linkBatchBytes: 5 * MEGABYTE,
  linkBatchRows: 5_000,
  socketFrameBytes: 64 * 1024,
  nameChars: 100,
  messageChars: 4_000,
  noteChars: 1_000,
  documentChars: 20_000,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 64_000_000,
  photosPerInspectionItem: 4,
  clipBytes: 200 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 20_000,
  pageRows: 100,
} as const;
