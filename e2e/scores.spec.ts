import {importFile, joinLines} from '../server/test/imports';
import {expect, test, type Fleet} from './support';
import {SCORE_HEADER, openFleetScores, openScoreImport, pickCsvFile} from './support/scores';

const importScores = ({dispatcher}: Fleet, ...rows: string[]) =>
  importFile(dispatcher, 'scores', {content: joinLines(SCORE_HEADER, ...rows)});

test('acceptance check 6: an imported row of 98 %, 96 %, 2.1 and 0 events shows 99, Fantastic', async ({
  fleet,
  openPhone,
}) => {
  const driverPhone = await openPhone(fleet.driver);
  await driverPhone.openTab('Score');
  await expect(
    driverPhone.text("Your first weekly score will appear after it's published."),
  ).toBeVisible();

  const staffPhone = await openPhone(fleet.dispatcher);
  await openScoreImport(staffPhone);
  await pickCsvFile(staffPhone, [SCORE_HEADER, 'Maya Torres,2026-11-08,98,96,2.1,0']);
  await staffPhone.button('Publish 1').click();

  await expect(driverPhone.getByRole('img', {name: 'Score 99 out of 100'})).toBeVisible();
  await expect(driverPhone.text('Fantastic')).toBeVisible();
  await driverPhone.openTab('Home');
  await expect(driverPhone.button(/Weekly score 99.*Fantastic/)).toBeVisible();
});

test('a driver selects a week on the graph while offline', async ({fleet, openPhone}) => {
  await importScores(
    fleet,
    'Maya Torres,2026-11-01,98.6,95,1.5,3',
    'Maya Torres,2026-11-08,99,96.5,1.5,2',
  );
  const phone = await openPhone(fleet.driver);
  await phone.openTab('Score');
  await expect(phone.text('One fewer safety event would have made it 91.')).toBeVisible();

  await phone.setAirplane(true);
  await phone.restart();
  await phone.openTab('Score');
  await phone.button(/85, Great$/).click();
  await expect(phone.text('5 points from Fantastic')).toBeVisible();
});

test('a column mapping and a driver match make a problem row publishable', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.dispatcher);
  await openScoreImport(phone);
  await pickCsvFile(phone, [
    'Driver,Week,DCR,Punctual,PPS,Events',
    'M. Torres,2026-W46,98,96,2.1,0',
  ]);

  await phone.button(/^Row 2 · M\. Torres/).click();
  await phone.getByRole('radio', {name: /Maya Torres/}).click();
  await phone.button('Columns').click();
  await phone.button(/^On time/).click();
  await phone.getByRole('radio', {name: /^Punctual/}).click();
  await phone.button('Close').last().click();

  await phone.button('Publish 1').click();
  await expect(phone.text('The changes are live.')).toBeVisible();
});

test('a driver sees that a corrected score was revised', async ({fleet, openPhone}) => {
  await importScores(fleet, 'Maya Torres,2026-11-08,99,96.5,1.5,2');
  const staffPhone = await openPhone(fleet.dispatcher);
  await openFleetScores(staffPhone);
  await staffPhone.button(/Maya Torres/).click();
  await staffPhone.button('Correct this score').click();
  await staffPhone.field('Safety events').fill('1');
  await staffPhone.button('Publish 91, Fantastic').click();

  const driverPhone = await openPhone(fleet.driver);
  await driverPhone.openTab('Score');
  await expect(driverPhone.text('Revised from 88')).toBeVisible();
});
