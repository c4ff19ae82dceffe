import type {Route} from '@playwright/test';
import {routes} from '@vanside/contract';
import type {Phone, PhoneOptions} from '../support/phone';

export interface Variant {
  options?: PhoneOptions;
  /** Captured only for scenes with `hasDataStates`. */
  isDataState?: true;
  usesEmptyFleet?: true;
  showsLoading?: true;
  /** Replaces the server's response to every API read but the profile. */
  interceptRead?(route: Route): unknown;
  /** Runs after the first screen shows and before the scene's `navigate`. */
  prepare?(phone: Phone): Promise<void>;
}

const SERVER_ERROR = {
  status: 503,
  headers: {'access-control-allow-origin': '*'},
  json: {error: {code: 'unavailable', message: 'The server is busy. Try again in a moment.'}},
};

export const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: {options: {dark: true}},
  narrow: {options: {width: 320, height: 640}},
  'narrow-dark': {options: {width: 320, height: 640, dark: true}},
  'large-text': {options: {width: 320, height: 640, largestText: true}},
  empty: {isDataState: true, usesEmptyFleet: true},
  loading: {isDataState: true, showsLoading: true, interceptRead: () => {}},
  failed: {isDataState: true, interceptRead: route => route.fulfill(SERVER_ERROR)},
  offline: {
    isDataState: true,
    interceptRead: route => route.abort(),
    prepare: phone => phone.setAirplane(true),
  },
};

export function isInterceptedRead(route: Route) {
  const request = route.request();
  const isApiRead = request.resourceType() === 'xhr' && request.method() === 'GET';
  return isApiRead && new URL(request.url()).pathname !== routes.getMe.path;
}
