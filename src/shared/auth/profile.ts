import {replaceEqualDeep} from '@tanstack/react-query';
import {MINUTE_MS, type Me} from '@vanside/contract';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '@/shared/device';
import type {Timer} from '@/shared/lib/backoff';
import {fleetClock} from '@/shared/lib/fleetClock';
import {storedValues} from '@/shared/lib/storage';

const FORMAT = 1;
const KEY = 'latest';

// Smaller differences are the network's delay, and not worth redrawing for.
const SKEW_TOLERANCE_MS = 2_000;

export interface ProfileFacts {
  me: Me;
  /** How far the server's clock is ahead of the phone's. */
  skewMs: number;
  /** When the server was last heard from, which is how old the data is once offline. */
  heardAt: string;
}

const timingAt = (serverNow: string) => ({
  skewMs: Date.parse(serverNow) - Date.now(),
  heardAt: serverNow,
});

export const factsOf = (me: Me): ProfileFacts => ({me, ...timingAt(me.clock.now)});

export function storedFacts(storage: KeyValueStorage) {
  const values = storedValues<ProfileFacts>(storage, FORMAT);
  return {read: () => values.read(KEY), write: (facts: ProfileFacts) => values.write(KEY, facts)};
}

/** The person signed in and their fleet's clock, both good offline. */
export function createProfile(storage: KeyValueStorage, initial: ProfileFacts) {
  const clockOf = ({me, skewMs}: ProfileFacts) => fleetClock(me.clock.offsets, skewMs);
  const store = createStore(() => ({...initial, clock: clockOf(initial)}));
  let nextMinute: Timer | undefined;
  let isClosed = false;

  function update(change: Partial<ProfileFacts>) {
    if (isClosed) return;
    const {clock, ...before} = store.getState();
    const facts = {...before, ...change};
    const isSameClock =
      facts.skewMs === before.skewMs && facts.me.clock.offsets === before.me.clock.offsets;
    store.setState({...facts, clock: isSameClock ? clock : clockOf(facts)});
    watchForMidnight();
    storedFacts(storage)
      .write(facts)
      .catch(() => {});
  }

  /** Looks on each minute, since one long timer would stop while the phone sleeps. */
  function watchForMidnight() {
    const state = store.getState();
    const clock = clockOf(state);
    if (clock.today !== state.clock.today) store.setState({clock});
    clearTimeout(nextMinute);
    if (!isClosed) nextMinute = setTimeout(watchForMidnight, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  function setServerTime(serverNow: string) {
    const {skewMs, heardAt} = timingAt(serverNow);
    const hasDrifted = Math.abs(skewMs - store.getState().skewMs) > SKEW_TOLERANCE_MS;
    update(hasDrifted ? {skewMs, heardAt} : {heardAt});
  }

  return {
    store,
    watchForMidnight,
    setServerTime,

    setMe(fresh: Me) {
      const {me} = store.getState();
      // Every answer has a new `now`, which alone is no reason to redraw every screen.
      update({me: replaceEqualDeep(me, {...fresh, clock: {...fresh.clock, now: me.clock.now}})});
      setServerTime(fresh.clock.now);
    },

    close() {
      isClosed = true;
      clearTimeout(nextMinute);
    },
  };
}
