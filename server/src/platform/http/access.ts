import type {Route} from '@vanside/contract';
import type {Request} from 'express';
import {bearerToken, type Caller, type Gatekeeper, type LinkCaller} from '../caller';
import {forbidden, notSignedIn} from '../errors';
import type {Services} from '../services';
import {checkSignedLink} from './signed-links';

/** Finds who is calling, and refuses them unless the route is declared open to them. */
export async function admit(
  {access, signable}: Route,
  request: Request,
  gatekeeper: Gatekeeper,
  services: Services,
): Promise<Caller | LinkCaller | null> {
  if (access === 'public') return null;
  if (signable && 'signature' in request.query) {
    checkSignedLink(request, services);
    return null;
  }

  const token = bearerToken(request.headers.authorization);
  if ('scope' in access) {
    const system = token && (await gatekeeper.linkKey(token));
    if (!system) throw notSignedIn('That link key is missing, unknown or revoked.');
    if (!system.scopes.includes(access.scope))
      throw forbidden(`This key lacks the ${access.scope} scope.`);
    return system;
  }

  const person = token && (await gatekeeper.person(token));
  if (!person) throw notSignedIn();
  if (!access.includes(person.role)) throw forbidden();
  return person;
}
