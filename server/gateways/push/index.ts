import type {PushSender} from '../../src/platform/senders';
import {SettingsError, type Environment} from '../../src/platform/settings';
import {createHttpPushSender} from './http-push';

/** Returns undefined when `PUSH_SENDER` is unset: remote push is optional. */
export function choosePushSender(environment: Environment): PushSender | undefined {
  if (environment.PUSH_SENDER === 'http') return createHttpPushSender(environment);
  if (!environment.PUSH_SENDER && !environment.PUSH_URL) return undefined;
  throw new SettingsError('Set PUSH_SENDER=http and PUSH_URL, or leave both unset.');
}
