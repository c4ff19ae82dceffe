import {object} from 'yup';
import {ROLES, aFlag, aNumber, aString, anId, oneOf, phoneField, route, textField} from '../core';

export const PIN_LENGTH = 6;

const phone = phoneField().required('Enter your phone number.');
const refreshToken = textField('The refresh token', 200);
const refreshBody = object({refreshToken: refreshToken.required('The refresh token is missing.')});
const tokenPair = object({accessToken: aString, refreshToken: aString});

/** A phone that sends the refresh token of its expired sign-in gets an allowance of its own. */
export const challengeBody = object({phone, refreshToken});

const verifyBody = challengeBody.shape({
  pin: textField('The code', PIN_LENGTH)
    .required(`Enter the ${PIN_LENGTH}-digit code.`)
    .matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), `Enter the ${PIN_LENGTH}-digit code.`),
});

export const signInRoutes = {
  requestPin: route({
    method: 'POST',
    path: '/auth/challenge',
    summary: 'Texts a PIN to a number on the roster',
    access: 'public',
    body: challengeBody,
    status: 202,
    response: object({
      next: oneOf(['pin', 'refused']),
      /** False when the number must wait: any code sent before stays the one to enter. */
      codeSent: aFlag.optional(),
      resendInSeconds: aNumber.optional(),
    }),
  }),
  verifyPin: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trades a PIN for tokens; a 401 carries attemptsLeft',
    access: 'public',
    body: verifyBody,
    response: tokenPair.shape({person: object({id: anId, role: oneOf(ROLES), fleetId: anId})}),
  }),
  refreshTokens: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trades a refresh token for a new pair',
    access: 'public',
    body: refreshBody,
    response: tokenPair,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Ends the sign-in that a refresh token belongs to',
    access: 'public',
    body: refreshBody,
  }),
};
