import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create as parseFont} from 'fontkit';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

// In points, on US Letter.
export const LEFT = 72;
export const WIDTH = 468;

export const COLORS = {
  brand: '#0B5563',
  ink: '#12222A',
  muted: '#55666F',
  line: '#DFE6E9',
  good: '#13693A',
  caution: '#7A4B00',
  danger: '#B42318',
};

/**
 * PDF's built-in fonts cover only Western European letters. Parsing a font is most of a document's
 * CPU time, so documents share one parsed instance, which pdfkit accepts although its types do not.
 */
function loadFont(weight: string) {
  const path = createRequire(import.meta.url).resolve(`source-sans/TTF/SourceSans3-${weight}.ttf`);
  return parseFont(readFileSync(path)) as unknown as string;
}
const REGULAR = loadFont('Regular');
const SEMIBOLD = loadFont('Semibold');

const STYLES = {
  title: {font: SEMIBOLD, size: 26, color: COLORS.ink},
  strong: {font: SEMIBOLD, size: 11, color: COLORS.ink},
  body: {font: REGULAR, size: 11.5, color: COLORS.ink},
  overline: {font: SEMIBOLD, size: 9, color: COLORS.brand},
  small: {font: REGULAR, size: 9, color: COLORS.muted},
};

// pdfkit takes a minute over a text that it finds nowhere to break, so a line's worth without a
// gap between words gets a break of ours.
const UNBROKEN_LINE = /(?:(?![\p{L}\d.,] [\p{L}\d]).){72}(?=.)/gu;

const printable = (text: string) =>
  text.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', '    ').replace(UNBROKEN_LINE, '$&\n');

interface Placing extends PDFKit.Mixins.TextOptions {
  x?: number;
  y?: number;
  color?: string;
}

export const openPdf = (info: PDFKit.DocumentInfo): Pdf =>
  new PDFDocument({
    size: 'LETTER',
    margins: {top: 60, bottom: 60, left: LEFT, right: LEFT},
    font: REGULAR,
    bufferPages: true,
    lang: 'en',
    info,
  });

/** Sets text below what came before, unless told where, and flows it on to new pages. */
export function write(pdf: Pdf, style: keyof typeof STYLES, text: string, placing: Placing = {}) {
  const {x = LEFT, y = pdf.y, color = STYLES[style].color, ...options} = placing;
  pdf
    .font(STYLES[style].font, STYLES[style].size)
    .fillColor(color)
    .text(printable(text), x, y, options);
}

/** Starts a new page unless this much still fits, so that a heading stays with what follows it. */
export function reserve(pdf: Pdf, height: number) {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function rule(pdf: Pdf, width = WIDTH, color = COLORS.line) {
  pdf
    .moveTo(LEFT, pdf.y)
    .lineTo(LEFT + width, pdf.y)
    .lineWidth(0.75)
    .stroke(color);
  pdf.y += 6;
}

export function heading(pdf: Pdf, title: string, keptHeight = 70) {
  pdf.y += 16;
  reserve(pdf, keptHeight);
  write(pdf, 'overline', title.toUpperCase(), {characterSpacing: 0.6});
  pdf.y += 2;
  rule(pdf);
}

/** Call it last, once the number of pages is known. */
export function writeFooters(pdf: Pdf, words: string) {
  const {count} = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    const page = pdf.switchToPage(index);
    const y = page.maxY() + 16;
    // Text below the margin would otherwise start another page.
    page.margins.bottom = 0;
    write(pdf, 'small', words, {y});
    write(pdf, 'small', `Page ${index + 1} of ${count}`, {y, align: 'right'});
  }
}
