import {string} from 'yup';

export const GATEWAY_TIMEOUT_MS = 15_000;

const ENCRYPTED_OR_LOCAL = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

export function gatewayUrlSetting(name: string) {
  const advice = `Set ${name} to an https address. Plain http is only for this machine.`;
  return string()
    .required(advice)
    .test('encrypted', advice, url => URL.canParse(url) && ENCRYPTED_OR_LOCAL.test(url));
}
