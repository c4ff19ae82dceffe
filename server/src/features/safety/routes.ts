import {MINUTE_MS, pathOf, routes} from '@vanside/contract';
import type {Request} from 'express';
import type {Caller} from '../../platform/caller';
import {found} from '../../platform/errors';
import {handle, buildSignedUrl} from '../../platform/http';
import type {Services} from '../../platform/services';
import {applyBatch} from '../imports';
import {uploadClip} from './clip-upload';
import {safetyEventImporter} from './importer';
import {createManualEvent} from './manual-events';
import {countDisputes, findEventDetail, getSummary, listEvents} from './queries';
import {decideEvent, disputeEvent, reviewEvent} from './transitions';

const VIDEO_URL_LIFETIME_MS = 5 * MINUTE_MS;

interface AuthenticatedCall {
  caller: Caller;
  request: Request;
}

/** Replaces `clipKey` with a `videoUrl` that is signed for that one clip. */
function signVideoUrl<Event extends {clipKey: string | null}>(
  {clipKey, ...event}: Event,
  {caller, request}: AuthenticatedCall,
  services: Services,
) {
  if (!clipKey || !caller.cameraIntegration) {
    return {...event, videoUrl: null, videoUrlExpiresAt: null};
  }
  const path = pathOf(routes.getMedia, {key: clipKey});
  const expiresAt = new Date(services.clock().getTime() + VIDEO_URL_LIFETIME_MS);
  return {
    ...event,
    videoUrl: buildSignedUrl(request, path, expiresAt, services),
    videoUrlExpiresAt: expiresAt.toISOString(),
  };
}

async function getEventDetail(eventId: string, call: AuthenticatedCall, services: Services) {
  const event = await findEventDetail(services.db, call.caller, eventId);
  return signVideoUrl(found(event, 'safety event'), call, services);
}

export const handlers = [
  handle(routes.listSafetyEvents, async (call, services) => {
    const page = await listEvents(services.db, call.caller, call.query);
    return {...page, items: page.items.map(event => signVideoUrl(event, call, services))};
  }),

  handle(routes.getSafetySummary, ({caller}, {db}) => getSummary(db, caller)),

  handle(routes.countSafetyDisputes, ({caller}, {db}) => countDisputes(db, caller)),

  handle(routes.getSafetyEvent, (call, services) => getEventDetail(call.params.id, call, services)),

  handle(routes.createSafetyEvent, async (call, services) => {
    const {caller, body, now, response} = call;
    const {eventId, isReplay} = await services.db.transaction(tx =>
      createManualEvent(tx, caller, body, now),
    );
    if (isReplay) response.status(200);
    return getEventDetail(eventId, call, services);
  }),

  handle(routes.reviewSafetyEvent, async (call, services) => {
    const {caller, params, now} = call;
    await services.db.transaction(tx => reviewEvent(tx, caller, params.id, now));
    return getEventDetail(params.id, call, services);
  }),

  handle(routes.disputeSafetyEvent, async (call, services) => {
    const {caller, params, body, now} = call;
    await services.db.transaction(tx => disputeEvent(tx, caller, params.id, body.reason, now));
    return getEventDetail(params.id, call, services);
  }),

  handle(routes.decideSafetyEvent, async (call, services) => {
    const {caller, params, body, now} = call;
    await services.db.transaction(tx => decideEvent(tx, caller, params.id, body, now));
    return getEventDetail(params.id, call, services);
  }),

  handle(routes.linkSafetyEvents, (call, services) =>
    applyBatch(safetyEventImporter, call, services),
  ),

  handle(routes.linkSafetyVideo, ({caller, params, request}, services) =>
    uploadClip(caller, params.externalId, request, services),
  ),
];
