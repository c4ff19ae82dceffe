import {routes} from '@vanside/contract';
import Papa from 'papaparse';
import {beforeEach, expect, test} from 'vitest';
import {assignRoute} from '../../../test/assignments';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {PAYROLL_TEST_TIME, PAY_PERIOD} from '../../../test/payroll';
import {REASON, approveTimeOff, createCallOut, sendRequest} from '../../../test/requests';

const server = await startTestServer();
server.clock.set(PAYROLL_TEST_TIME);

const ADP_HEADER_LINE = 'Co Code,Batch ID,File #,Hours 3 Code,Hours 3 Amount\r\n';

let fleet: Awaited<ReturnType<typeof server.createFleet>>;
beforeEach(async () => {
  fleet = await server.createFleet();
  await approveTimeOff(fleet.hr, fleet.driver, '2031-05-15', '2031-05-16');
});

async function pullPayroll(options: object) {
  const link = await createLinkClient(server, fleet.hr, ['payroll']);
  const response = await link.attempt(routes.getLinkPayroll, {query: {...PAY_PERIOD, ...options}});
  return {...response, text: response.bytes.toString()};
}

const setPayrollId = (payrollId: string) =>
  fleet.hr.call(routes.updatePerson, {params: {id: fleet.driver.id}, body: {payrollId}});

const configureAdp = (payrollCompanyCode = 'XK7') =>
  fleet.hr.call(routes.updateFleet, {
    body: {payrollCompanyCode, payrollLeaveCode: 'V', payrollLeaveHours: 7.5},
  });

test('the CSV has a header and one row per driver', async () => {
  await setPayrollId('000417');
  await assignRoute(fleet.dispatcher, fleet.driver, '2031-05-12');
  await createCallOut(fleet.driver, '2031-05-11');

  expect((await pullPayroll({format: 'csv'})).text.split('\r\n')).toEqual([
    'Payroll ID,Driver,Outside ID,From,To,Days routed,Days off,Call-outs,Leave hours,Dates routed,Dates off,Call-out dates',
    '000417,Maya Chen,D-001,2031-05-11,2031-05-17,1,2,1,16,2031-05-12,2031-05-15 2031-05-16,2031-05-11',
    ',Theo Brandt,D-002,2031-05-11,2031-05-17,0,0,0,0,,,',
    '',
  ]);
});

test('the staff export is the link CSV preceded by a byte order mark', async () => {
  const {bytes} = await fleet.dispatcher.attempt(routes.exportPayroll, {query: PAY_PERIOD});
  expect(bytes.toString()).toBe(`\ufeff${(await pullPayroll({format: 'csv'})).text}`);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2'])('escapes the formula %j', async formula => {
  await fleet.add({name: formula, role: 'Driver', payrollId: formula});
  const {data} = Papa.parse((await pullPayroll({format: 'csv'})).text, {header: true});
  expect(data).toContainEqual(
    expect.objectContaining({Driver: `'${formula}`, 'Payroll ID': `'${formula}`}),
  );
});

test.each(['json', 'csv'])("the %s format contains no request's reason", async format => {
  await sendRequest(fleet.driver, {type: 'Concern'});
  const {text} = await pullPayroll({format});
  expect(text).toContain('2031-05-15');
  expect(text).not.toContain(REASON);
});

test('the ADP file has one row of leave hours per driver with leave', async () => {
  await configureAdp();
  await setPayrollId('000417');
  expect((await pullPayroll({format: 'adp'})).text).toBe(
    `${ADP_HEADER_LINE}XK7,20310517,000417,V,15.00\r\n`,
  );
});

test.each([
  ['XK7', 'PRXK7EPI.csv'],
  ['XK', 'PRXK_EPI.csv'],
])('the ADP file for company code %s is named %s', async (companyCode, fileName) => {
  await configureAdp(companyCode);
  await setPayrollId('000417');
  const {headers} = await pullPayroll({format: 'adp'});
  expect(headers.get('content-disposition')).toContain(fileName);
});

test('the ADP file requires the company code and the leave code', async () => {
  expect(await pullPayroll({format: 'adp'})).toMatchObject({
    status: 409,
    body: {error: {code: 'adp_not_configured'}},
  });
});

test('the ADP file is rejected with the names of drivers who have leave but no payroll ID', async () => {
  await configureAdp();
  expect(await pullPayroll({format: 'adp'})).toMatchObject({
    status: 409,
    body: {error: {message: 'There is leave but no payroll ID for Maya Chen.'}},
  });
});

test('allowPartial omits drivers without a payroll ID from the ADP file', async () => {
  await configureAdp();
  expect((await pullPayroll({format: 'adp', allowPartial: true})).text).toBe(ADP_HEADER_LINE);
});
