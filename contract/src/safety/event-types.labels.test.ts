import {expect, test} from 'vitest';
import {getSafetyEventType} from './event-types';

test.each([
  ['hard_brake', 'hardBraking'],
  ['HARD-BRAKING', 'hardBraking'],
  ['Braking', 'hardBraking'],
  ['cell_phone', 'phoneUse'],
  ['MobileUsage', 'phoneUse'],
  ['seat_belt_violation', 'seatBelt'],
  ['NoSeatbelt', 'seatBelt'],
  ['tailgating', 'followingDistance'],
])('the provider type %s maps to %s', (type, expectedKey) => {
  expect(getSafetyEventType(type).key).toBe(expectedKey);
});

test.each([
  ['LANE_DEPARTURE', 'Lane departure'],
  ['LaneDeparture', 'Lane departure'],
  ['Door open on I-5', 'Door open on I-5'],
])('the unknown type %s is labelled %s', (type, expectedLabel) => {
  expect(getSafetyEventType(type)).toMatchObject({key: 'other', label: expectedLabel});
});
