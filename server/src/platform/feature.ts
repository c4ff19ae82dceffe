import type {Handler} from './http';
import type {Job} from './jobs';
import type {FrameHandlers} from './live';

/** What a feature adds to the server. */
export interface Feature {
  handlers: Handler[];
  jobs?: Job<never>[];
  frames?: FrameHandlers;
}
