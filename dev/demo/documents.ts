import {addDays} from '@vanside/contract';
import {issueDocument, withdrawDocument} from '../../server/src/features/documents/issuing';
import {openDocument} from '../../server/src/features/documents/reading';
import {declineDocument, signDocument} from '../../server/src/features/documents/signing';
import {storePhoto} from '../../server/src/features/media';
import type {Caller} from '../../server/src/platform/caller';
import {sql, type Db} from '../../server/src/platform/db';
import type {Services} from '../../server/src/platform/services';
import {drawnSignature} from '../../server/test/pictures';
import type {DemoFleet, DemoSeed} from './fleet';

interface DemoDocument {
  driverIndex: number;
  /** Days from today, as is `dueDay`. A document with `plan` is a corrective action plan. */
  issuedDay: number;
  body: string;
  plan?: {goals: string; dueDay: number};
  lastStep?: 'opened' | 'declined' | 'withdrawn' | 'signed';
  /** The reason or comment of `lastStep`. */
  note?: string;
}

const DOCUMENTS: DemoDocument[] = [
  {
    driverIndex: 0,
    issuedDay: -24,
    body: "You arrived 25 minutes after the start of your shift twice this week, and dispatch wasn't told.\n\nA late start holds up your wave and moves your stops to other drivers. If you will be late, tell dispatch before your shift starts.",
    lastStep: 'signed',
    note: 'The bridge was closed the second time. I will message dispatch if it happens again.',
  },
  {
    driverIndex: 8,
    issuedDay: -17,
    body: 'Your delivery completion has been below 95% for three weeks running. Most returns were apartments with no access code.',
    plan: {
      goals: 'Call the customer before returning a package.\nReach 98% completion.',
      dueDay: -3,
    },
    lastStep: 'opened',
  },
  {
    driverIndex: 10,
    issuedDay: -12,
    body: 'Two speeding events were recorded on your route last week, one of them in a school zone.',
    plan: {
      goals: 'Ride along with a trainer for one route.\nFinish two weeks without a speeding event.',
      dueDay: 9,
    },
    lastStep: 'signed',
  },
  {
    driverIndex: 5,
    issuedDay: -9,
    body: 'Your van was returned with less than a quarter tank of fuel.',
    lastStep: 'withdrawn',
    note: 'The fuel card was being declined that evening. Not your fault.',
  },
  {
    driverIndex: 1,
    issuedDay: -6,
    body: "A new dent was found in the rear door of your van after your route, and it wasn't reported.\n\nReport damage the same day, however small it is.",
    lastStep: 'declined',
    note: 'The dent was there when I took the van. I told the morning dispatcher.',
  },
  {
    driverIndex: 1,
    issuedDay: -2,
    body: 'Three packages were left at the gate of 1400 Alder Street, although the delivery notes asked for the mail room.\n\nRead the notes at every stop, and call the customer when you cannot follow them.',
  },
  {
    driverIndex: 0,
    issuedDay: -1,
    body: 'Two following-distance events were recorded on your routes last week. This plan sets out what we will work on together.',
    plan: {goals: 'Keep four seconds behind the vehicle ahead.', dueDay: 15},
  },
];

const SIGN_IN_DAY = -27;

/** The trail copies from `sessions`. This row is already expired and has no tokens. */
function insertExpiredSession(db: Db, {sessionId, personId}: Caller, createdAt: Date) {
  return db.run(sql`
    insert into sessions (id, person_id, current_pair_id, created_at, expires_at)
    values (${sessionId}, ${personId}, gen_random_uuid(), ${createdAt}, ${createdAt})
    on conflict do nothing`);
}

async function seedDocument(fleet: DemoFleet, services: Services, document: DemoDocument) {
  const {db, files} = services;
  const {driverIndex, issuedDay, body, plan, lastStep, note = ''} = document;
  const driver = fleet.drivers[driverIndex];
  if (!driver) return;
  await insertExpiredSession(db, fleet.dispatcher, fleet.at(SIGN_IN_DAY, '06:45'));
  await insertExpiredSession(db, driver, fleet.at(SIGN_IN_DAY, '09:05'));

  const issuerAct = {caller: fleet.dispatcher, now: fleet.at(issuedDay, '16:20')};
  const {id} = await db.transaction(tx =>
    issueDocument(tx, issuerAct, {
      driverId: driver.personId,
      kind: plan ? 'CorrectiveAction' : 'WriteUp',
      body,
      goals: plan?.goals,
      dueDate: plan && addDays(fleet.today, plan.dueDay),
    }),
  );
  if (!lastStep) return;
  await openDocument({caller: driver, now: fleet.at(issuedDay, '20:42')}, id, services);

  const now = fleet.at(issuedDay + 1, '09:14');
  if (lastStep === 'declined') {
    await db.transaction(tx => declineDocument(tx, {caller: driver, now}, id, note));
  } else if (lastStep === 'withdrawn') {
    await db.transaction(tx => withdrawDocument(tx, {caller: fleet.dispatcher, now}, id, note));
  } else if (lastStep === 'signed') {
    const signing = {
      signatureKey: await storePhoto(driver, await drawnSignature(), services),
      comment: note,
    };
    await db.transaction(tx => signDocument(tx, files, {caller: driver, now}, id, signing));
  }
}

export const seedDocuments: DemoSeed = async (fleet, services) => {
  const hasDocuments = await services.db.first(
    sql`select from documents where fleet_id = ${fleet.fleetId} limit 1`,
  );
  if (hasDocuments) return;
  for (const document of DOCUMENTS) await seedDocument(fleet, services, document);
};
