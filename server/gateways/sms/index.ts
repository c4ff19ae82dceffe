import type {SmsSender} from '../../src/platform/senders';
import {SettingsError, type Environment} from '../../src/platform/settings';
import {createHttpSmsSender} from './http-sms';

export function chooseSmsSender(environment: Environment): SmsSender {
  if (environment.SMS_SENDER === 'http') return createHttpSmsSender(environment);
  throw new SettingsError('Set SMS_SENDER=http and SMS_URL: nobody can sign in without texts.');
}
