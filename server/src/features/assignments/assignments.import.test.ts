import {routes, type ImportOptions} from '@vanside/contract';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {FILE_FORMATS, importFile, joinLines} from '../../../test/imports';
import {reportCrackedMirror} from '../../../test/inspections';
import {createCallOut} from '../../../test/requests';

const server = await startTestServer();

const ROUTES_EXPORT = [
  ['Route code', 'Transporter Id', 'Driver name', 'Route Duration', 'Planned Departure Time'],
  ['CP4', 'D-001', 'Maya Chen', 495, '10:40am'],
  ['CP9', 'D-002|D-003', 'Theo Brandt|Ana Muñoz', 520, '12:15pm'],
  ['CP12', 'Missing', 'Missing', 470, 'Missing'],
];
const LOAD_OUT_SHEET = [
  ['Morning load out', '', '', '', ''],
  ['driver', 'routes', 'vehicle', 'staging location', 'wave time'],
  ['Maya Chen', 'CP4', 'V-31', 'STG.B.4', '10:05 AM'],
  ['', '', '', '', ''],
  ['ANA MUNOZ', 'CP9', 'V-47', 'no data', '11:45 AM'],
];
const DEPARTURE_LINES = ['Driver ID,Route,Station,Departure', 'D-001,CP4,DOR2,10:40'];

async function createImportingFleet() {
  const fleet = await server.createFleet();
  const {dispatcher} = fleet;
  const date = fleet.today();
  return {
    ...fleet,
    date,
    importLines: (lines: string[], options: ImportOptions = {date}) =>
      importFile(dispatcher, 'routes', {content: joinLines(...lines), ...options}),
    assignRoute: ({id}: {id: string}, station = 'DOR2') =>
      dispatcher.call(routes.assignRoute, {
        params: {id, date},
        body: {routeCode: 'CP4', station, shiftStart: '09:00'},
      }),
    async getAssignmentsByName() {
      const {people} = await dispatcher.call(routes.getRoster);
      return Object.fromEntries(people.map(({name, assignment}) => [name, assignment]));
    },
  };
}

describe.each(FILE_FORMATS)('as $extension', ({extension, encodeRows}) => {
  async function importRoutesExport() {
    const fleet = await createImportingFleet();
    await fleet.add({name: 'Ana Muñoz', role: 'Driver', externalId: 'D-003'});
    const preview = await importFile(fleet.dispatcher, 'routes', {
      name: `Routes_DOR2_${fleet.date}_06_45.${extension}`,
      content: await encodeRows(ROUTES_EXPORT),
      leadMinutes: 0,
    });
    return {...fleet, preview};
  }

  test("reads the retailer's routes export", async () => {
    const {preview, date} = await importRoutesExport();
    const sharedRoute = {date, station: 'DOR2', routeCode: 'CP9', shiftStart: '12:15'};

    expect(preview.rows).toMatchObject([
      {title: 'Maya Chen', values: {date, station: 'DOR2', routeCode: 'CP4', shiftStart: '10:40'}},
      {title: 'Theo Brandt', values: sharedRoute},
      {title: 'Ana Muñoz', values: sharedRoute},
      {title: 'CP12', problem: 'This row names no driver.'},
    ]);
  });

  test("a load-out sheet fills in that day's routes", async () => {
    const {dispatcher, date, getAssignmentsByName} = await importRoutesExport();
    await importFile(dispatcher, 'routes', {content: await encodeRows(LOAD_OUT_SHEET), date});

    expect(await getAssignmentsByName()).toMatchObject({
      'Maya Chen': {station: 'DOR2', shiftStart: '10:05', vanId: 'V-31', staging: 'STG.B.4'},
      'Ana Muñoz': {station: 'DOR2', shiftStart: '11:45', vanId: 'V-47', staging: null},
      'Theo Brandt': {station: 'DOR2', shiftStart: '12:15', vanId: null, staging: null},
    });
  });
});

describe('the date', () => {
  test('is asked for when the file has none', async () => {
    const {importLines} = await createImportingFleet();
    expect((await importLines(DEPARTURE_LINES, {})).options.date).toBeNull();
  });

  test('is a problem when blank in a file that has dates', async () => {
    const {importLines, date} = await createImportingFleet();
    const {rows} = await importLines(['Driver ID,Date', `D-001,${date}`, 'D-002,']);
    expect(rows[1]?.problem).toBe('This row has no date.');
  });
});

describe('the station of a new route', () => {
  const lines = ['Driver ID,Route,Start', 'D-002,CP9,9:30'];

  test('is asked for when the fleet has no recent one', async () => {
    const {importLines} = await createImportingFleet();
    expect((await importLines(lines)).options.station).toBeNull();
  });

  test("defaults to the fleet's only recent one", async () => {
    const {importLines, assignRoute, driver} = await createImportingFleet();
    await assignRoute(driver, 'DOR5');
    expect((await importLines(lines)).rows[0]?.values.station).toBe('DOR5');
  });
});

describe('a departure time', () => {
  test('needs leadMinutes on the first import', async () => {
    const {importLines} = await createImportingFleet();
    expect(await importLines(DEPARTURE_LINES)).toMatchObject({
      options: {leadMinutes: null},
      rows: [{status: 'problem'}],
    });
  });

  test('uses the leadMinutes of the previous import', async () => {
    const {importLines, date} = await createImportingFleet();
    await importLines(DEPARTURE_LINES, {date, leadMinutes: 45});
    expect((await importLines(DEPARTURE_LINES)).rows[0]?.values.shiftStart).toBe('09:55');
  });

  test('replaces a start that was derived from a departure', async () => {
    const {importLines, date} = await createImportingFleet();
    await importLines(DEPARTURE_LINES, {date, leadMinutes: 0});
    const {rows} = await importLines(DEPARTURE_LINES, {date, leadMinutes: 30});
    expect(rows).toMatchObject([{values: {shiftStart: '10:10'}, detail: 'Start was 10:40 AM'}]);
  });

  test('never replaces a start that staff typed', async () => {
    const {importLines, assignRoute, driver, date} = await createImportingFleet();
    await assignRoute(driver);
    const {rows} = await importLines(DEPARTURE_LINES, {date, leadMinutes: 0});
    expect(rows).toMatchObject([{status: 'unchanged', values: {shiftStart: '09:00'}}]);
  });

  test('never replaces a derived start that a load-out sheet confirmed', async () => {
    const {importLines, date} = await createImportingFleet();
    await importLines(DEPARTURE_LINES, {date, leadMinutes: 0});
    await importLines(['Driver ID,Wave time', 'D-001,10:40']);
    const {rows} = await importLines(DEPARTURE_LINES, {date, leadMinutes: 30});
    expect(rows[0]?.values.shiftStart).toBe('10:40');
  });

  test('is a problem when leadMinutes moves it before midnight', async () => {
    const {importLines, date} = await createImportingFleet();
    const lines = ['Driver ID,Route,Station,Departure', 'D-001,CP4,DOR2,00:10'];
    const {rows} = await importLines(lines, {date, leadMinutes: 30});
    expect(rows[0]?.problem).toMatch(/the day before/);
  });
});

describe('the preview warns of', () => {
  const HEADERS = 'Driver ID,Route,Station,Start,Van';
  const lines = [HEADERS, 'D-001,CP4,DOR2,9:00,V-31'];

  test('a driver who is off', async () => {
    const {importLines, driver, date} = await createImportingFleet();
    await createCallOut(driver, date);
    const {rows} = await importLines(lines);
    expect(rows[0]?.warnings).toEqual(['This driver has called out for that day.']);
  });

  test('a van on two routes', async () => {
    const {importLines} = await createImportingFleet();
    const {rows} = await importLines([...lines, 'D-002,CP9,DOR2,9:00,V-31']);
    expect(rows[0]?.warnings).toEqual(['Van V-31 is also on CP9 that day.']);
  });

  test('a van with an open defect', async () => {
    const {importLines, otherDriver} = await createImportingFleet();
    await reportCrackedMirror(otherDriver, 'V-31');
    const {rows} = await importLines(lines);
    expect(rows[0]?.warnings).toEqual(['Van V-31 has 1 open defect.']);
  });

  test('a route that a driver outside the file still has', async () => {
    const {importLines, assignRoute, otherDriver} = await createImportingFleet();
    await assignRoute(otherDriver);
    const {rows} = await importLines(lines);
    expect(rows[0]?.warnings).toEqual(['Theo Brandt also has CP4, and keeps it.']);
  });
});
