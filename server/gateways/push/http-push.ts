import axios, {HttpStatusCode} from 'axios';
import {object, string} from 'yup';
import type {PushSender} from '../../src/platform/senders';
import {readEnvironment, type Environment} from '../../src/platform/settings';
import {GATEWAY_TIMEOUT_MS, gatewayUrlSetting} from '../endpoint';

const httpPushEnvironment = object({
  PUSH_URL: gatewayUrlSetting('PUSH_URL'),
  PUSH_AUTH_HEADER: string().default('Authorization'),
  PUSH_AUTH_VALUE: string(),
});

// Not 404: a mistyped PUSH_URL would then drop every token.
const DEAD_TOKEN_STATUS = HttpStatusCode.Gone;

/** Posts each message to the operator's relay, which forwards it to the platform's push service. */
export function createHttpPushSender(environment: Environment): PushSender {
  const settings = readEnvironment(httpPushEnvironment, environment);

  return {
    async send(token, message) {
      const response = await axios.post(
        settings.PUSH_URL,
        {token, message},
        {
          headers: {[settings.PUSH_AUTH_HEADER]: settings.PUSH_AUTH_VALUE},
          timeout: GATEWAY_TIMEOUT_MS,
          maxRedirects: 0,
          validateStatus: status => (status >= 200 && status < 300) || status === DEAD_TOKEN_STATUS,
        },
      );
      return response.status === DEAD_TOKEN_STATUS ? 'dead-token' : 'sent';
    },
  };
}
