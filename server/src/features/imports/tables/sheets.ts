import {Readable} from 'node:stream';
import {detect} from 'chardet';
import {fileTypeFromBuffer} from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import {Parse, type Entry} from 'unzipper-esm';
import type {Flaw, Sheet} from './table';

// An archive's stated sizes can lie, so its bytes are counted as they come out.
async function unpacksPast(archive: Buffer, maxBytes: number): Promise<boolean> {
  const entries: AsyncIterable<Entry> = Readable.from([archive]).pipe(Parse({forceStream: true}));
  let bytes = 0;
  for await (const entry of entries) {
    for await (const chunk of entry as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > maxBytes) return true;
    }
  }
  return false;
}

async function workbookSheets(content: Buffer, maxBytes: number): Promise<Sheet[] | Flaw> {
  if (await unpacksPast(content, maxBytes)) return {flaw: 'tooLargeUnpacked'};
  return (await readWorkbook(content)).map(({data}) => ({rows: data}));
}

function textSheets(content: Buffer): Sheet[] | Flaw {
  const text = iconv.decode(content, detect(content) ?? 'utf8');
  const {data, errors, meta} = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'));
  const openQuote = errors.find(({type}) => type === 'Quotes');
  if (openQuote) return {flaw: 'openQuote', row: (openQuote.row ?? 0) + 1};
  return [{rows: data, separator: meta.delimiter}];
}

export async function sheetsOf(content: Buffer, maxUnpackedBytes: number): Promise<Sheet[] | Flaw> {
  const type = await fileTypeFromBuffer(content);
  if (!type) return textSheets(content);
  const isWorkbook = ['xlsx', 'xlsm', 'zip'].includes(type.ext);
  return isWorkbook ? workbookSheets(content, maxUnpackedBytes) : {flaw: 'wrongType'};
}
