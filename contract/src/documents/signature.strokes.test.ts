import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isSignature} from './signature';

const line = (x, y, across, down = 0) => [
  {x, y},
  {x: x + across, y: y + down},
];

test('an empty pad and a tiny flick are not signatures', () => {
  expect(isSignature([])).toBe(false);
  expect(isSignature([[]])).toBe(false);
  expect(isSignature([line(10, 10, 12)])).toBe(false);
});

test('taps never add up to a signature, however many and wherever they land', () => {
  const wobble = fc.integer({min: -3, max: 3});
  const tap = fc.tuple(fc.nat(300), fc.nat(180), wobble, wobble).map(parts => line(...parts));
  fc.assert(
    fc.property(fc.array(tap), taps => !isSignature(taps)),
    {seed: 5},
  );
});

test('one line is a signature, and so are small printed letters', () => {
  expect(isSignature([line(10, 10, 0, 40)])).toBe(true);
  expect(isSignature([line(10, 10, 8, 14), line(24, 10, 8, 14), line(38, 10, 8, 14)])).toBe(true);
});
