import {limits, routes} from '@vanside/contract';
import {extractText} from 'unpdf';
import {expect, test} from 'vitest';
import {issueWriteUp, signAs} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';

const server = await startTestServer();
const {driver, hr} = await server.createFleet();

const download = ({id}) => hr.attempt(routes.getDocumentPdf, {params: {id}});
const pagesOf = async document =>
  (await extractText(new Uint8Array((await download(document)).bytes))).text;

test('the PDF holds the text, signature, comment, trail and seal', async () => {
  const signed = await signAs(driver, await issueWriteUp(hr, driver), 'The gate was shut.');
  const {headers, bytes} = await download(signed);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toMatch(/write-up-[\d-]{10}\.pdf/);
  expect(bytes.includes('/Subtype /Image')).toBe(true);

  const pages = await pagesOf(signed);
  expect(pages).toHaveLength(1);
  for (const words of [
    signed.body,
    signed.comment,
    'Issued by Hana Sato',
    'Signed by Maya Chen',
    'PIN verified',
    'Seal matches',
    signed.seal,
  ]) {
    expect(pages[0]).toContain(words);
  }
});

test('accented Latin, Vietnamese and Cyrillic print', async () => {
  const lines = ['Zażółć gęślą jaźń, señor Müller', 'Nguyễn Thị Hường đến trễ', 'Їжак і ґанок, ёж'];
  const [page] = await pagesOf(
    await issueWriteUp(hr, driver, {body: lines.join('\n').normalize('NFD')}),
  );
  for (const line of lines) expect(page).toContain(line);
});

test('a 20,000-character document runs over numbered pages and loses no word', async () => {
  const words = Array.from({length: limits.documentChars / 8}, (_, index) => `bag${1000 + index}`);
  const body = `${words.join(' ')}.`;
  expect(body).toHaveLength(limits.documentChars);

  const signed = await signAs(driver, await issueWriteUp(hr, driver, {body}));
  const pages = await pagesOf(signed);

  expect(pages.length).toBeGreaterThan(4);
  expect(pages.join().match(/bag\d{4}/g)).toEqual(words);
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  expect(pages.at(-1)).toContain(signed.seal);
});

test('a text with no spaces wraps', async () => {
  const pages = await pagesOf(
    await issueWriteUp(hr, driver, {body: 'ж'.repeat(limits.documentChars)}),
  );
  expect(pages.join().match(/ж/g)).toHaveLength(limits.documentChars);
});
