import {extname, join} from 'node:path';

// src/ and the compiled dist/ lie equally deep, so this holds for both.
export const MIGRATIONS_DIR = join(import.meta.dirname, '../migrations');
export const SHEET_READER = join(
  import.meta.dirname,
  `sheet-reader${extname(import.meta.filename)}`,
);
