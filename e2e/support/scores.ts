import type {Phone} from './phone';

export const SCORE_HEADER = 'Driver,Week,Completion %,On-time %,Packages per stop,Safety events';

export async function openFleetScores(phone: Phone) {
  await phone.openTab('Reviews');
  await phone.getByRole('radio', {name: 'Scores'}).click();
}

export async function openScoreImport(phone: Phone) {
  await openFleetScores(phone);
  await phone.button('Import scores').click();
}

/** Picks a CSV file made of `lines` on the Import screen. */
export const pickCsvFile = (phone: Phone, lines: string[], name = 'scorecard.csv') =>
  phone.pickFile(phone.button(/^(Choose a|Import another) file$/), {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
