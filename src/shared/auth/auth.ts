import {routes} from '@vanside/contract';
import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import {hasStatus, isTemporary, messageOf} from '@/shared/api/ApiError';
import {createApi} from '@/shared/api/client';
import {createTransport} from '@/shared/api/transport';
import type {Notifier, Tokens} from '@/shared/device';
import {storedValues} from '@/shared/lib/storage';
import {belongingsOf, type Belongings} from './belongings';
import {factsOf, storedFacts} from './profile';
import {openSession, type Session, type SessionDevice, type SessionSettings} from './session';

const FORMAT = 1;
const KEY = 'sign-in';

/** What the tokens in the vault are. `abandoned`: signed out, and the server is yet to be told. */
type TokenNote = {are: 'in-use'; personId: string} | {are: 'expired'} | {are: 'abandoned'};

export type AuthState =
  | {status: 'starting'}
  /** There are tokens, but the vault or the server can't yet say whose. */
  | {status: 'stalled'; reason: string}
  | {status: 'signed-out'; because?: 'expired' | 'deleted'}
  | {status: 'signed-in'; session: Session};

type AuthDevice = SessionDevice & {notifier: Pick<Notifier, 'clearAll'>};

export type Auth = ReturnType<typeof createAuth>;

/** Who is signed in on one phone, and every way in which that changes. */
export function createAuth(device: AuthDevice, settings: SessionSettings) {
  const {vault} = device;
  const transport = createTransport(device);
  const notes = storedValues<TokenNote>(device.storage, FORMAT);
  const store = createStore<AuthState>(() => ({status: 'starting'}));
  const become = (state: AuthState) => store.setState(state, true);
  const runExclusively = pLimit(1);
  let current: {session: Session; belongings: Belongings} | undefined;

  /** Takes up whatever the vault and its note say. */
  async function restore(): Promise<void> {
    const [tokens, note] = await Promise.all([vault.read(), notes.read(KEY)]);
    if (note?.are === 'expired') return become({status: 'signed-out', because: 'expired'});
    if (!tokens || note?.are === 'abandoned') return become({status: 'signed-out'});

    const belongings = note && belongingsOf(device, note.personId);
    const facts = belongings && (await storedFacts(belongings.profile).read());
    if (!facts) return identify(tokens).then(restore);

    const onEnded = () =>
      void runExclusively(async () => {
        if (current?.session === session) await end('expired');
      });
    const session: Session = await openSession({
      ...settings,
      device,
      belongings,
      tokens,
      facts,
      onEnded,
    });
    current = {session, belongings};
    become({status: 'signed-in', session});
  }

  const restoreOrStall = () =>
    restore().catch((error: unknown) => become({status: 'stalled', reason: messageOf(error)}));

  /** Asks the server whose tokens these are, and notes the answer. */
  async function identify(tokens: Tokens) {
    try {
      const me = await createApi({device, tokens}).call(routes.getMe);
      await storedFacts(belongingsOf(device, me.id).profile).write(factsOf(me));
      await notes.write(KEY, {are: 'in-use', personId: me.id});
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await notes.write(KEY, {are: 'expired'});
    }
  }

  async function closeSession(next: AuthState) {
    const closing = current;
    current = undefined;
    become(next);
    await closing?.session.close();
  }

  async function end(because?: 'expired' | 'deleted') {
    const belongings = current?.belongings;
    await notes.write(KEY, {are: because === 'expired' ? 'expired' : 'abandoned'});
    await closeSession({status: 'signed-out', because});
    await Promise.allSettled([belongings?.removeCopies(), device.notifier.clearAll()]);
  }

  /** Tells the server of a sign-out. The tokens stay in the vault until it has been told. */
  async function revokeAbandoned() {
    if ((await notes.read(KEY))?.are !== 'abandoned') return;
    const refreshToken = (await vault.read())?.refreshToken;
    try {
      if (refreshToken) await transport(routes.signOut, {body: {refreshToken}});
    } catch (error) {
      if (isTemporary(error)) throw error;
    }
    await vault.clear();
    await notes.remove(KEY);
  }

  const revokeIfPossible = () => runExclusively(revokeAbandoned).catch(() => {});

  /** An expired sign-in's refresh token gives this phone an allowance of tries of its own. */
  async function claimFor(phone: string) {
    const isExpired = (await notes.read(KEY))?.are === 'expired';
    return {phone, refreshToken: isExpired ? (await vault.read())?.refreshToken : undefined};
  }

  return {
    store,

    /** For a start, the foreground or a network's return: does whatever has been waiting. */
    async resume() {
      await runExclusively(async () => {
        const {status} = store.getState();
        if (status === 'starting' || status === 'stalled') await restoreOrStall();
        else current?.session.wake();
      });
      await revokeIfPossible();
    },

    /** Stops all work and leaves the sign-in as it is, as closing the app does. */
    suspend: () => runExclusively(() => closeSession({status: 'starting'})),

    async requestPin(phone: string) {
      return transport(routes.requestPin, {body: await claimFor(phone)});
    },

    signIn: (phone: string, pin: string) =>
      runExclusively(async () => {
        // The vault holds one pair, so this is the last chance to end the previous sign-in.
        await revokeAbandoned();
        const body = {...(await claimFor(phone)), pin};
        const {accessToken, refreshToken} = await transport(routes.verifyPin, {body});
        await notes.remove(KEY);
        await vault.write({accessToken, refreshToken});
        await restoreOrStall();
      }),

    async signOut() {
      await runExclusively(() => end());
      void revokeIfPossible();
    },

    /** After an account is deleted: signs out, and removes its unsent work and drafts too. */
    async wipe(personId: string) {
      await runExclusively(() => end('deleted').then(belongingsOf(device, personId).removeAll));
      void revokeIfPossible();
    },
  };
}
