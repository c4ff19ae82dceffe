import type {Request} from 'express';
import type {LinkCaller} from '../../platform/caller';
import {found, invalid} from '../../platform/errors';
import type {Services} from '../../platform/services';
import {assertClipSize} from './clip-validation';
import {storeClip} from './clips';
import {findEventByExternalId} from './queries';

/** If the consumer stops early, the rest is drained so that the client can read the error. */
async function* readRequestBody(request: Request): AsyncIterable<Buffer> {
  try {
    yield* request.iterator({destroyOnReturn: false});
  } catch {
    throw invalid('The upload was cut off. Send the clip again.');
  } finally {
    request.resume();
  }
}

export async function uploadClip(
  caller: LinkCaller,
  externalId: string,
  request: Request,
  services: Services,
): Promise<void> {
  const event = found(await findEventByExternalId(services.db, caller, externalId), 'safety event');
  assertClipSize(Number(request.headers['content-length'] ?? 0));
  await storeClip(
    {fleetId: caller.fleetId, eventId: event.id, onConflict: 'replace'},
    readRequestBody(request),
    services,
  );
}
