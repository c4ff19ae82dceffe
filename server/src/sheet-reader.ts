// The entry point of the child processes that parse import files.
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// Polyfill: Node 20's TextDecoder decodes Windows-1252 bytes 0x80–0x9F as control characters.
Object.assign(globalThis, {TextDecoder});

export {readTable as default} from './features/imports/tables/read-table';
