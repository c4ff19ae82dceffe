import axios from 'axios';
import {object, string} from 'yup';
import type {SmsSender} from '../../src/platform/senders';
import {readEnvironment, type Environment} from '../../src/platform/settings';
import {GATEWAY_TIMEOUT_MS, gatewayUrlSetting} from '../endpoint';

const httpSmsEnvironment = object({
  SMS_URL: gatewayUrlSetting('SMS_URL'),
  SMS_AUTH_HEADER: string().default('Authorization'),
  SMS_AUTH_VALUE: string(),
  SMS_FORMAT: string().oneOf(['json', 'form']).default('json'),
  SMS_TO_FIELD: string().default('to'),
  SMS_TEXT_FIELD: string().default('text'),
  SMS_EXTRA_FIELDS: string().default(''),
});

/** Posts each text to any provider that takes flat JSON or form fields. */
export function createHttpSmsSender(environment: Environment): SmsSender {
  const settings = readEnvironment(httpSmsEnvironment, environment);
  const extraFields = Object.fromEntries(new URLSearchParams(settings.SMS_EXTRA_FIELDS));

  return {
    async send(phone, text) {
      const fields = {
        ...extraFields,
        [settings.SMS_TO_FIELD]: phone,
        [settings.SMS_TEXT_FIELD]: text,
      };
      await axios.post(
        settings.SMS_URL,
        settings.SMS_FORMAT === 'form' ? new URLSearchParams(fields) : fields,
        {
          headers: {[settings.SMS_AUTH_HEADER]: settings.SMS_AUTH_VALUE},
          timeout: GATEWAY_TIMEOUT_MS,
          maxRedirects: 0,
        },
      );
    },
  };
}
