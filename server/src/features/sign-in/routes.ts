import {finished} from 'node:stream';
import {routes} from '@vanside/contract';
import {notSignedIn} from '../../platform/errors';
import {handle} from '../../platform/http';
import {issuePin, redeemPin} from './pins';
import {endSessionByToken, rotateTokens} from './sessions';

export const handlers = [
  handle(routes.requestPin, async ({body, now, request, response}, services) => {
    const {isRefused, text, ...wait} = await issuePin(body, request.ip ?? '', now, services);
    if (text) {
      // After the reply, so that its timing says nothing about the number.
      finished(response, () => {
        services.sms
          .send(body.phone, text)
          .catch((err: unknown) => services.log.error({err}, 'a sign-in code was not sent'));
      });
    }
    return isRefused ? {next: 'refused' as const} : {next: 'pin' as const, ...wait};
  }),

  handle(routes.verifyPin, ({body, now}, services) => redeemPin(body, now, services)),

  handle(routes.refreshTokens, async ({body, now}, {db}) => {
    const tokens = await rotateTokens(db, body.refreshToken, now);
    if (!tokens) throw notSignedIn('Your sign-in has ended. Sign in again.');
    return tokens;
  }),

  handle(routes.signOut, ({body}, {db}) => endSessionByToken(db, body.refreshToken)),
];
