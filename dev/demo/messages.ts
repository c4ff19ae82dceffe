import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {NewAnnouncement, ThreadKind, ThreadSide} from '@vanside/contract';
import sharp from 'sharp';
import {attachMedia, storePhoto} from '../../server/src/features/media';
import {sendAnnouncement} from '../../server/src/features/messages/announcements';
import {markThreadRead} from '../../server/src/features/messages/reading';
import {oneMoreMessage} from '../../server/src/features/messages/sides';
import type {Caller} from '../../server/src/platform/caller';
import {sql} from '../../server/src/platform/db';
import type {Services} from '../../server/src/platform/services';
import type {DemoFleet, DemoSeed} from './fleet';

type DemoMessage = [time: string, side: ThreadSide, body: string, photoKey?: string];

const MIRROR_IMAGE_URL = new URL('../preview/stand-ins/camera-scene.svg', import.meta.url);

function createSeeder(fleet: DemoFleet, {db, clock}: Services) {
  async function markAllRead(reader: Caller, driver: Caller, kind: ThreadKind) {
    const {id, lastSeq} = await db.one<{id: string; lastSeq: number}>(sql`
      select id, last_seq from threads where driver_id = ${driver.personId} and kind = ${kind}`);
    await markThreadRead(db, reader, {threadId: id, seq: lastSeq}, clock());
  }

  /** Each sender first marks the thread read, so only the last sender's messages stay unread. */
  async function seedThread(
    driverIndex: number,
    kind: ThreadKind,
    dayOffset: number,
    messages: DemoMessage[],
  ) {
    const driver = fleet.drivers[driverIndex];
    if (!driver) return;
    const senders = {driver, staff: kind === 'HR' ? fleet.hr : fleet.dispatcher};
    for (const [time, side, body, photoKey] of messages) {
      await markAllRead(senders[side], driver, kind);
      await db.run(sql`
        with thread as (
          update threads
          set ${oneMoreMessage(side, fleet.at(dayOffset, time))}, awaiting_reply = ${side === 'driver'}
          where driver_id = ${driver.personId} and kind = ${kind} returning *)
        insert into messages (thread_id, seq, sender_id, client_id, body, attachment_key, sent_at)
        select id, last_seq, ${senders[side].personId}, ${randomUUID()}, ${body}, ${photoKey}, last_sent_at
        from thread`);
    }
  }

  async function seedAnnouncement(
    announcement: Omit<NewAnnouncement, 'clientId'>,
    sentAt: Date,
    unreadDriverIndexes: number[] = [],
  ) {
    await sendAnnouncement(db, fleet.dispatcher, {...announcement, clientId: randomUUID()}, sentAt);
    const readers = fleet.drivers.filter((_, index) => !unreadDriverIndexes.includes(index));
    await Promise.all(readers.map(driver => markAllRead(driver, driver, 'Dispatch')));
  }

  return {seedThread, seedAnnouncement};
}

async function storeMirrorPhoto(driver: Caller, services: Services) {
  const jpeg = await sharp(await readFile(MIRROR_IMAGE_URL))
    .jpeg()
    .toBuffer();
  const key = await storePhoto(driver, jpeg, services);
  await attachMedia(services.db, driver.personId, [key], {
    purpose: 'dispatch-thread',
    driverId: driver.personId,
  });
  return key;
}

export const seedMessages: DemoSeed = async (fleet, services) => {
  const hasMessages = await services.db.first(sql`
    select from threads where fleet_id = ${fleet.fleetId} and last_seq > 0 limit 1`);
  if (hasMessages) return;
  const {seedThread, seedAnnouncement} = createSeeder(fleet, services);
  const mirrorPhotoKey = await storeMirrorPhoto(fleet.star, services);

  await seedThread(0, 'Dispatch', -2, [
    ['14:06', 'driver', "Stop 84 is a gated building and the code in the notes doesn't work"],
    ['14:08', 'staff', 'Try the leasing office: (206) 555-0188'],
    ['14:08', 'staff', 'If nobody picks up, skip it and circle back at the end.'],
  ]);
  await seedThread(5, 'Dispatch', -2, [
    ['16:40', 'driver', 'Route finished'],
    ['16:42', 'staff', 'Quick one today. Head back, no rescues needed.'],
  ]);
  await seedAnnouncement(
    {
      audience: 'Everyone',
      body: 'Frost on the ramps this week. Take the lot slowly and use the handrail getting out.',
    },
    fleet.at(-1, '07:30'),
  );
  await seedThread(0, 'HR', -1, [
    ['12:20', 'driver', 'Where can I change my direct deposit?'],
    ['13:05', 'staff', 'Under Pay at example.com/payroll. It applies from the next check.'],
  ]);
  await seedThread(6, 'HR', 0, [
    ['08:15', 'driver', 'Could I get an employment letter for my landlord?'],
  ]);
  await seedThread(3, 'Dispatch', 0, [
    ['08:52', 'driver', "I don't see a route for today. Should I still come in?"],
  ]);
  await seedAnnouncement(
    {audience: 'Wave', wave: '2', body: 'Wave 2 moved to lane C. Load-out at 10:05.'},
    fleet.at(0, '09:12'),
    [2, 8, 16],
  );
  await seedThread(0, 'Dispatch', 0, [
    ['09:14', 'driver', `Mirror on ${fleet.star.vanId} is cracked`, mirrorPhotoKey],
    ['09:15', 'staff', "Thanks. Put it on your inspection and I'll find you another van."],
  ]);
  await seedThread(4, 'Dispatch', 0, [
    ['09:18', 'driver', 'Running late'],
    ['09:19', 'staff', "OK, I'll hold your cart at the door."],
  ]);
  await seedThread(1, 'Dispatch', 0, [
    ['09:24', 'driver', "The fuel card isn't in my van"],
    ['09:25', 'driver', 'Tank is at a quarter'],
  ]);
};
