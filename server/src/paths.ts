import {join} from 'node:path';

// src/ and the compiled dist/ lie equally deep, so this holds for both.
export const MIGRATIONS_DIR = join(import.meta.dirname, '../migrations');
