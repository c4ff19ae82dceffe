import {randomInt, randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {
  addDays,
  countOf,
  daysOffInWords,
  routes,
  weekStartOf,
  type ImportRow,
} from '@vanside/contract';
import {dateIn} from '../../server/src/platform/fleet-time';
import type {Services} from '../../server/src/platform/services';
import {createClient} from '../../server/test/client';
import {CASTS, peopleOf} from '../demo/cast';
import {
  EMPLOYER_FLEET_NAME,
  deriveEmployerKey,
  getEmployerHost,
  type EmployerSystemName,
} from './config';
import type {EmployerAction, EmployerLogEntry} from './types';

const CLIP_FILE = new URL('../demo/clips/hard-braking.mp4', import.meta.url);
const CLIP_EVENT_SECOND = 6;

type ActionResult = Omit<EmployerLogEntry, 'id'>;

const formatRows = (rows: ImportRow[]) =>
  rows
    .map(({title, status, summary, problem}) => `${title}: ${problem ?? summary} (${status})`)
    .join();

/** Each action calls the public /link API over HTTP with a link key, for the fleet's first driver. */
export function createEmployerActions({
  settings,
  clock,
}: Services): Record<EmployerAction, () => Promise<ActionResult>> {
  const fleet = CASTS.find(({name}) => name === EMPLOYER_FLEET_NAME);
  if (!fleet) throw new Error(`CASTS has no fleet named ${EMPLOYER_FLEET_NAME}.`);
  const driverExternalId = peopleOf(fleet).find(({role}) => role === 'Driver')?.externalId;

  const getToday = () => dateIn(fleet.timezone, clock());
  const getLastWeekStart = () => addDays(weekStartOf(getToday()), -7);
  const getClient = (systemName: EmployerSystemName) =>
    createClient(
      `http://${getEmployerHost(settings.port)}`,
      deriveEmployerKey(settings, systemName),
    );

  return {
    async 'send-route'() {
      const assignment = {
        driverExternalId,
        date: getToday(),
        routeCode: `CX${randomInt(160, 400)}`,
        station: fleet.station,
        shiftStart: '10:10',
      };
      const {rows} = await getClient('Route planner').call(routes.linkAssignments, {
        body: {items: [assignment]},
      });
      return {title: 'Sent a route', detail: formatRows(rows)};
    },

    async 'send-safety-event'() {
      const client = getClient('Camera provider');
      const externalId = randomUUID();
      const event = {
        driverExternalId,
        externalId,
        type: 'HARD-BRAKING',
        occurredAt: clock().toISOString(),
        clipOffsetSeconds: CLIP_EVENT_SECOND,
      };
      const {rows} = await client.call(routes.linkSafetyEvents, {body: {items: [event]}});
      await client.call(routes.linkSafetyVideo, {
        params: {externalId},
        raw: await readFile(CLIP_FILE),
      });
      return {title: 'Sent a safety event and its clip', detail: formatRows(rows)};
    },

    async 'send-score'() {
      const score = {
        driverExternalId,
        weekStart: getLastWeekStart(),
        packagesPerStop: randomInt(100, 201) / 100,
      };
      const {rows} = await getClient('Back office').call(routes.linkScores, {
        body: {items: [score]},
      });
      return {title: "Revised last week's score", detail: formatRows(rows)};
    },

    async 'pull-payroll'() {
      const query = {from: getLastWeekStart(), to: addDays(getLastWeekStart(), 6)};
      const {items} = await getClient('Back office').call(routes.getLinkPayroll, {query});
      const routedDayCount = items.reduce((total, {daysRouted}) => total + daysRouted, 0);
      return {
        title: `Pulled payroll for ${daysOffInWords(query.from, query.to)}`,
        detail: `${countOf(items.length, 'driver')}, ${countOf(routedDayCount, 'day')} routed`,
      };
    },
  };
}
