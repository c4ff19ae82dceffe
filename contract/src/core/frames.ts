import type {Topic} from './route';

export const SOCKET_PATH = '/socket';

/** The server closes a socket with this code once its sign-in has ended. */
export const SOCKET_SIGNED_OUT = 4401;

/** Frames that belong to no one feature, as their `type` and `data`. */
export interface CoreServerFrames {
  /** Subscribed, or subscribed again after a gap: whatever came before must be fetched. */
  ready: {now: string};
  pong: {now: string};
  changed: {topics: Topic[]};
}

export interface CoreClientFrames {
  ping: Record<string, never>;
}

export type FrameOf<Frames> = {
  [Type in keyof Frames]: {type: Type; data: Frames[Type]};
}[keyof Frames];
