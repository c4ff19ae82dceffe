import type {Role} from '@vanside/contract';
import type {Phone, PhoneOptions} from '../support/phone';
import type {TestServer} from '../support/server';

/** One screen or sheet. Every other file in this directory exports a feature's `scenes`. */
export interface Scene {
  /** The start of the screenshot's file name. */
  name: string;
  /** Omit it for a signed-out scene. */
  role?: Role;
  /** The name of a test login. Defaults to the first one with `role`. */
  loginName?: string;
  permissions?: PhoneOptions['permissions'];
  /** Set it when `navigate` needs no server data: adds the empty, loading, failed and offline variants. */
  hasDataStates?: true;
  /** Goes from the role's first screen to the scene. It runs once per variant, on shared demo data. */
  navigate?(phone: Phone, server: TestServer): Promise<void>;
}
