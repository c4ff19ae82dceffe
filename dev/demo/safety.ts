import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {
  addDays,
  daysBetween,
  weekStartOf,
  type SafetyDecision,
  type Severity,
} from '@vanside/contract';
import {storeClip} from '../../server/src/features/safety/clips';
import {saveEvents} from '../../server/src/features/safety/save';
import {decideEvent, disputeEvent, reviewEvent} from '../../server/src/features/safety/transitions';
import {sql} from '../../server/src/platform/db';
import type {Services} from '../../server/src/platform/services';
import type {DemoFleet, DemoSeed} from './fleet';

// The clips are drawn animations of 12 seconds, with the event at their midpoint.
const CLIP_OFFSET_SECONDS = 6;

interface Incident {
  type: string;
  time: string;
  severity: Severity;
  description?: string;
  clipName?: string;
}

const FOLLOWING_DISTANCE: Incident = {
  type: 'Following distance',
  time: '14:41',
  severity: 'Medium',
  clipName: 'following-distance',
};
const BRAKING: Incident = {
  type: 'Hard braking',
  time: '16:52',
  severity: 'Medium',
  clipName: 'hard-braking',
};
const SPEEDING: Incident = {
  type: 'Speeding',
  time: '12:18',
  severity: 'High',
  description: '48 mph in a 35 mph zone',
  clipName: 'speeding',
};
const STOP_SIGN: Incident = {
  type: 'Stop sign',
  time: '11:07',
  severity: 'High',
  description: 'Slowed to 7 mph without stopping',
  clipName: 'stop-sign',
};
const SEAT_BELT: Incident = {
  type: 'Seat belt',
  time: '13:26',
  severity: 'Low',
  description: 'Unbuckled between two stops',
};

interface DemoEvent extends Incident {
  driverIndex: number;
  /** Days from this week's Sunday, so that each event stays in the same score week. */
  dayOffset: number;
  isReviewed?: true;
  disputeReason?: string;
  decision?: SafetyDecision;
}

const EVENTS: DemoEvent[] = [
  {...SEAT_BELT, driverIndex: 0, dayOffset: -12, isReviewed: true},
  {
    ...SPEEDING,
    driverIndex: 0,
    dayOffset: -11,
    disputeReason: 'I thought the limit on that stretch was 45.',
    decision: {
      outcome: 'Upheld',
      comment: 'It drops to 35 where the houses start. The sign is at 0:05 in the clip.',
    },
  },
  {...SEAT_BELT, driverIndex: 0, dayOffset: -9, time: '17:03', isReviewed: true},
  {...FOLLOWING_DISTANCE, driverIndex: 0, dayOffset: -5, isReviewed: true},
  {
    ...BRAKING,
    driverIndex: 0,
    dayOffset: -4,
    disputeReason: 'A red car cut in front of me and braked. I had to stop hard to miss it.',
    decision: {
      outcome: 'Dismissed',
      comment: "Watched it twice. That's good driving, and it won't count against you.",
    },
  },
  {...FOLLOWING_DISTANCE, driverIndex: 0, dayOffset: -3, time: '10:54'},
  {...SPEEDING, driverIndex: 10, dayOffset: -14, isReviewed: true},
  {...SPEEDING, driverIndex: 10, dayOffset: -13, time: '15:12', isReviewed: true},
  {...SEAT_BELT, driverIndex: 1, dayOffset: -6, isReviewed: true},
  {...STOP_SIGN, driverIndex: 2, dayOffset: -5, isReviewed: true},
  {
    ...BRAKING,
    driverIndex: 1,
    dayOffset: -2,
    disputeReason:
      'Someone cut me off from the left lane. Braking was the only way not to hit them.',
  },
  {...STOP_SIGN, driverIndex: 4, dayOffset: 1},
  {...SPEEDING, driverIndex: 8, dayOffset: 2, isReviewed: true},
];

async function seedEvent(demoEvent: DemoEvent, fleet: DemoFleet, services: Services) {
  const {type, severity, description = null, clipName, disputeReason, decision} = demoEvent;
  const driver = fleet.drivers[demoEvent.driverIndex];
  const date = addDays(weekStartOf(fleet.today), demoEvent.dayOffset);
  if (!driver || date >= fleet.today) return;

  const daysFromToday = daysBetween(fleet.today, date);
  const occurredAt = fleet.at(daysFromToday, demoEvent.time);
  const answeredAt = fleet.at(daysFromToday, '19:20');
  const decidedAt = fleet.at(daysFromToday + 1, '08:05');
  const id = randomUUID();
  const event = {
    id,
    driverId: driver.personId,
    externalId: `CAM-${id.slice(0, 8)}`,
    type,
    description,
    occurredAt: occurredAt.toISOString(),
    date,
    severity,
    affectsScore: true,
    clipOffsetSeconds: clipName ? CLIP_OFFSET_SECONDS : null,
  };

  await services.db.transaction(async tx => {
    await saveEvents(tx, fleet, [{after: event}], occurredAt);
    if (demoEvent.isReviewed) await reviewEvent(tx, driver, id, answeredAt);
    if (disputeReason) await disputeEvent(tx, driver, id, disputeReason, answeredAt);
    if (decision) await decideEvent(tx, fleet.dispatcher, id, decision, decidedAt);
  });
  if (clipName) {
    const clip = createReadStream(new URL(`clips/${clipName}.mp4`, import.meta.url));
    await storeClip({fleetId: fleet.fleetId, eventId: id, onConflict: 'replace'}, clip, services);
  }
}

export const seedSafety: DemoSeed = async (fleet, services) => {
  const hasRecentEvent = await services.db.first(sql`
    select from safety_events
    where fleet_id = ${fleet.fleetId} and date >= ${addDays(weekStartOf(fleet.today), -14)} limit 1`);
  if (hasRecentEvent) return;
  for (const event of EVENTS) await seedEvent(event, fleet, services);
};
