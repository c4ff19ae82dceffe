import {buffer} from 'node:stream/consumers';
import {
  DOCUMENT_KIND_NAMES,
  SIGNING_MEANING,
  dateInWords,
  formatSignInLabel,
  sealVerdict,
  trailEntryTitle,
  type DocumentRecord,
  type TrailEntry,
} from '@vanside/contract';
import {dateIn} from '../../platform/fleet-time';
import {printableSignature} from './ink';
import type {Evidence} from './reading';
import {
  COLORS,
  LEFT,
  WIDTH,
  heading,
  openPdf,
  reserve,
  rule,
  write,
  writeFooters,
  type Pdf,
} from './typesetting';

const FULL_DATE = 'MMMM D, YYYY';
const SIGNATURE_WIDTH = 230;
const SIGNATURE_HEIGHT = 56;
const TRAIL_TIME_WIDTH = 140;
const TRAIL_ENTRY_HEIGHT = 42;
const SEAL_HEIGHT = 100;

type TimeFormat = (instant: string) => string;

function timeFormatIn(timeZone: string): TimeFormat {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  return instant => format.format(new Date(instant));
}

function standingOf({signedAt, withdrawnAt, declinedAt}: DocumentRecord) {
  if (signedAt) return {words: 'Signed', color: COLORS.good};
  if (withdrawnAt) return {words: 'Withdrawn', color: COLORS.danger};
  return {words: declinedAt ? 'Declined, not signed' : 'Not signed yet', color: COLORS.caution};
}

function writeLetterhead(pdf: Pdf, record: DocumentRecord, fleetName: string, issuedOn: string) {
  pdf.rect(0, 0, pdf.page.width, 12).fill(COLORS.brand);
  write(pdf, 'strong', fleetName, {y: 52, color: COLORS.brand});
  const {words, color} = standingOf(record);
  const titleTop = pdf.y;
  write(pdf, 'strong', words, {y: titleTop + 15, align: 'right', color});
  write(pdf, 'title', DOCUMENT_KIND_NAMES[record.kind], {y: titleTop});

  const facts = Object.entries({
    Driver: record.driverName,
    'Issued by': record.issuerName,
    'Issued on': dateInWords(issuedOn, FULL_DATE),
    ...(record.dueDate && {Due: dateInWords(record.dueDate, FULL_DATE)}),
  });
  const top = pdf.y + 8;
  const columnWidth = WIDTH / facts.length;
  const bottoms = facts.map(([label, value], column) => {
    const x = LEFT + column * columnWidth;
    write(pdf, 'small', label, {x, y: top});
    write(pdf, 'strong', value, {x, width: columnWidth - 10});
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms);
}

function writeSection(pdf: Pdf, title: string, text: string | null) {
  if (!text) return;
  heading(pdf, title);
  write(pdf, 'body', text);
}

function writeSignature(
  pdf: Pdf,
  record: DocumentRecord,
  signature: Buffer | null,
  timeOf: TimeFormat,
) {
  if (!record.signedAt) return;
  heading(pdf, 'Signature', SIGNATURE_HEIGHT + 90);
  write(pdf, 'small', SIGNING_MEANING);
  const top = pdf.y + 8;
  if (signature) {
    pdf.image(signature, LEFT, top, {fit: [SIGNATURE_WIDTH, SIGNATURE_HEIGHT], valign: 'bottom'});
  }
  pdf.y = top + SIGNATURE_HEIGHT + 4;
  rule(pdf, SIGNATURE_WIDTH, COLORS.muted);
  write(pdf, 'strong', record.driverName);
  write(pdf, 'small', timeOf(record.signedAt));
}

function writeTrailEntry(pdf: Pdf, entry: TrailEntry, formatTime: TimeFormat) {
  reserve(pdf, 50);
  const x = LEFT + TRAIL_TIME_WIDTH;
  const top = pdf.y;
  write(pdf, 'small', formatTime(entry.at), {y: top + 2, width: TRAIL_TIME_WIDTH});
  write(pdf, 'strong', trailEntryTitle(entry), {x, y: top});
  if (entry.reason) write(pdf, 'body', `“${entry.reason}”`, {x});
  if (entry.signInId && entry.signedInAt) {
    write(pdf, 'small', formatSignInLabel(entry.signInId, formatTime(entry.signedInAt)), {x});
  }
  if (entry.previousSeal) write(pdf, 'small', `Seal before this:\n${entry.previousSeal}`, {x});
  pdf.y += 6;
}

function writeSeal(pdf: Pdf, {seal, sealMatches}: DocumentRecord, checkedAt: string) {
  if (!seal) return;
  const {title, detail} = sealVerdict(sealMatches);
  heading(pdf, 'SHA-256 seal');
  write(pdf, 'strong', title, {color: sealMatches ? COLORS.good : COLORS.danger});
  write(pdf, 'body', seal);
  write(pdf, 'small', `${detail} Checked ${checkedAt}.`);
}

export async function renderPdf(
  evidence: Evidence,
  fleet: {name: string; timezone: string},
  now: Date,
): Promise<Buffer> {
  const {record} = evidence;
  const signature = evidence.signature && (await printableSignature(evidence.signature));
  const kindName = DOCUMENT_KIND_NAMES[record.kind];
  const formatTime = timeFormatIn(fleet.timezone);
  const pdf = openPdf({
    Title: `${kindName}: ${record.driverName}`,
    Author: fleet.name,
    Creator: 'Vanside',
    CreationDate: now,
  });

  writeLetterhead(pdf, record, fleet.name, dateIn(fleet.timezone, new Date(record.createdAt)));
  writeSection(pdf, 'Statement', record.body);
  writeSection(pdf, 'Goals', record.goals);
  writeSection(pdf, "Driver's comment", record.comment);
  writeSignature(pdf, record, signature, formatTime);
  // Reserves room for both sections, so that the seal does not land alone on the last page.
  heading(pdf, 'Trail', record.trail.length * TRAIL_ENTRY_HEIGHT + SEAL_HEIGHT);
  for (const entry of record.trail) writeTrailEntry(pdf, entry, formatTime);
  writeSeal(pdf, record, formatTime(now.toISOString()));
  writeFooters(pdf, `${kindName} · ${record.id}`);

  pdf.end();
  return buffer(pdf);
}
