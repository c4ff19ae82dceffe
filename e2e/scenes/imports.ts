import {addDays, routes} from '@vanside/contract';
import type {Phone} from '../support/phone';
import {SCORE_HEADER, openScoreImport, pickCsvFile} from '../support/scores';
import type {TestServer} from '../support/server';
import type {Scene} from './scene';

async function getLatestWeek(server: TestServer) {
  const dispatcher = await server.demoLogin('Dispatcher');
  return (await dispatcher.call(routes.getScoreWeek)).weekStart;
}

async function openPreview(phone: Phone, server: TestServer) {
  const week = addDays(await getLatestWeek(server), 7);
  await openScoreImport(phone);
  await pickCsvFile(phone, [
    SCORE_HEADER,
    `Priya Nair,${week},98,96,2.1,0`,
    `Maya Chen,${week},99,96.5,1.5,2`,
    `J. Weiss,${week},98,95,1.7,0`,
    `Theo Brandt,${week},97,91,1.3,4`,
    `Ana Ruiz,${week},99,104,1.8,0`,
    `Dele Okafor,${week},99,98,1.8,1`,
  ]);
  await phone.button('Columns').waitFor();
}

async function openColumns(phone: Phone, server: TestServer) {
  await openPreview(phone, server);
  await phone.button('Columns').click();
}

async function openPreviewWithEveryStatus(phone: Phone, server: TestServer) {
  const week = addDays(await getLatestWeek(server), -7);
  await openScoreImport(phone);
  await pickCsvFile(phone, [
    SCORE_HEADER,
    `Keisha Turner,${week},98,96,2.1,0`,
    `Keisha Turner,${addDays(week, -7)},98,Coming Soon,2.1,0`,
    `Maya Chen,${week},98.6,95,1.5,3`,
    `Theo Brandt,${week},97,91,1.3,4`,
    `J. Weiss,${week},98,95,1.7,0`,
  ]);
  await phone.button('Columns').waitFor();
}

/** Applies a file that changes no score, because the scenes share the demo data. */
async function applyFile(phone: Phone, server: TestServer) {
  const week = addDays(await getLatestWeek(server), -7);
  await openScoreImport(phone);
  await pickCsvFile(phone, [
    SCORE_HEADER,
    `Maya Chen,${week},98.6,95,1.5,3`,
    `Ana Ruiz,${week},99,104,1.8,0`,
  ]);
  await phone.button('Change nothing, leave out 1').click();
  await phone.button('Done').waitFor();
}

export const scenes: Scene[] = [
  {name: 'choose-file', role: 'Dispatcher', navigate: openScoreImport},
  {name: 'preview', role: 'Dispatcher', navigate: openPreview},
  {name: 'every-status', role: 'Dispatcher', navigate: openPreviewWithEveryStatus},
  {name: 'columns', role: 'Dispatcher', navigate: openColumns},
  {
    name: 'header-picker',
    role: 'Dispatcher',
    async navigate(phone, server) {
      await openColumns(phone, server);
      await phone.button(/^Driver name/).click();
    },
  },
  {
    name: 'driver-match',
    role: 'Dispatcher',
    async navigate(phone, server) {
      await openPreview(phone, server);
      await phone.button(/J\. Weiss/).click();
    },
  },
  {
    name: 'discard-confirmation',
    role: 'Dispatcher',
    async navigate(phone, server) {
      await openPreview(phone, server);
      await phone.button(/J\. Weiss/).click();
      await phone.getByRole('radio', {name: /Ana Ruiz/}).click();
      await phone.button('Publish 5, leave out 1').waitFor();
      await phone.button('Back').click();
      await phone.button('Stay').waitFor();
    },
  },
  {
    name: 'week-picker',
    role: 'Dispatcher',
    async navigate(phone, server) {
      await openPreview(phone, server);
      await phone.button(/ – /).click();
    },
  },
  {
    name: 'date-order',
    role: 'Dispatcher',
    async navigate(phone) {
      await openScoreImport(phone);
      await pickCsvFile(phone, [SCORE_HEADER, 'Maya Chen,02/03/2026,98,96,2.1,0']);
      await phone.button('Say how dates are written').click();
    },
  },
  {
    name: 'missing-week',
    role: 'Dispatcher',
    async navigate(phone) {
      await openScoreImport(phone);
      await pickCsvFile(phone, ['Driver,DCR', 'Maya Chen,99.8']);
      await phone.button('Choose the week').waitFor();
    },
  },
  {
    name: 'no-events',
    role: 'Dispatcher',
    async navigate(phone) {
      await openScoreImport(phone);
      await pickCsvFile(phone, [
        'Driver,Week,DCR',
        'Maya Chen,2026-W10,99.8',
        'Theo Brandt,2026-W10,100',
      ]);
      await phone.button('Columns').waitFor();
    },
  },
  {name: 'result', role: 'Dispatcher', navigate: applyFile},
  {
    name: 'history',
    role: 'Dispatcher',
    hasDataStates: true,
    async navigate(phone) {
      await openScoreImport(phone);
      await phone.button('Import history').click();
    },
  },
  {
    name: 'stored-problems',
    role: 'Dispatcher',
    async navigate(phone, server) {
      await applyFile(phone, server);
      await phone.button('Import history').click();
      await phone
        .button(/scorecard\.csv/)
        .first()
        .click();
    },
  },
];
