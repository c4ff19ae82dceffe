import {Readable} from 'node:stream';
import {ensureString} from 'ensure-string';
import {fileTypeFromBuffer} from 'file-type';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import {Parse, type Entry} from 'unzipper-esm';
import type {Flaw, Sheet} from './table';

const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'zip'];
const SEPARATORS = [',', ';', '\t', '|'];
const LEADING_ROW_COUNT = 30;
// With the wrong separator, a quoted field can extend to the end of the text.
const LEADING_CHAR_COUNT = 100_000;

/** Counts inflated bytes, because the sizes in an archive's headers are untrusted. */
function exceedsUnpackedSize(archive: Buffer, maxBytes: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    function countEntryBytes(entry: Entry) {
      entry.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        if (byteCount <= maxBytes) return;
        resolve(true);
        entry.destroy();
      });
    }
    // Events rather than async iteration: a truncated archive fails the parser but never ends its entry.
    Readable.from([archive])
      .pipe(Parse())
      .on('entry', countEntryBytes)
      .on('error', reject)
      .on('finish', () => resolve(false));
  });
}

async function readWorkbookSheets(content: Buffer, maxBytes: number): Promise<Sheet[] | Flaw> {
  if (await exceedsUnpackedSize(content, maxBytes)) return {flaw: 'tooLargeUnpacked'};
  return (await readWorkbook(content)).map(({data}) => ({
    leadingRows: data.slice(0, LEADING_ROW_COUNT),
    readAllRows: () => data,
  }));
}

function parseCsv(text: string, separator: string): string[][] | Flaw {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter: separator});
  const quoteError = errors.find(({type}) => type === 'Quotes');
  return quoteError ? {flaw: 'openQuote', row: (quoteError.row ?? 0) + 1} : data;
}

/**
 * Returns one sheet for each separator, and the header search selects among them. Papa's own guess
 * compares field counts, and selects "," for a semicolon-separated file with decimal commas.
 */
function readCsvSheets(text: string): Sheet[] {
  const leadingText = text.slice(0, LEADING_CHAR_COUNT);
  return SEPARATORS.map(separator => ({
    separator,
    leadingRows: Papa.parse<string[]>(leadingText, {
      delimiter: separator,
      preview: LEADING_ROW_COUNT,
    }).data,
    readAllRows: () => parseCsv(text, separator),
  }));
}

export async function readSheets(
  content: Buffer,
  maxUnpackedBytes: number,
): Promise<Sheet[] | Flaw> {
  const fileType = await fileTypeFromBuffer(content);
  if (fileType && WORKBOOK_EXTENSIONS.includes(fileType.ext)) {
    return readWorkbookSheets(content, maxUnpackedBytes);
  }
  const text = ensureString(content);
  // fileType alone has false positives: a UTF-16 byte-order mark is also the signature of MP1 audio.
  if (fileType && text.includes('\0')) return {flaw: 'wrongType'};
  return readCsvSheets(text.replace(/\r\n?/g, '\n'));
}
