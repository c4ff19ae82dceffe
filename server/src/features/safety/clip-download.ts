import {MINUTE_MS} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {Refusal} from '../../platform/errors';
import {enqueue, type Job} from '../../platform/jobs';
import {announceChange, staffAnd} from '../../platform/live';
import {ForbiddenAddress, sendOutboundRequest} from '../../platform/outbound';
import type {Services} from '../../platform/services';
import {storeClip} from './clips';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
// With exponential backoff these span about 3.5 hours, which is roughly a provider URL's lifetime.
const MAX_ATTEMPTS = 10;
// Each queue runs one job at a time, so slow downloads cannot occupy the workers that send pushes.
const QUEUE_COUNT = 3;

interface PendingDownload {
  eventId: string;
  fleetId: string;
  driverId: string;
  clipUrl: string;
}

class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`GET clipUrl returned HTTP ${status}; expected 200.`);
  }
}

async function downloadClip({eventId, fleetId, clipUrl}: PendingDownload, services: Services) {
  const request = {url: clipUrl, timeoutMs: DOWNLOAD_TIMEOUT_MS};
  const {status, body} = await sendOutboundRequest(request, services.settings);
  try {
    if (status !== 200) throw new HttpStatusError(status);
    await storeClip({fleetId, eventId, onConflict: 'skip'}, body, services);
  } finally {
    body.destroy();
  }
}

/** `message` is shown to staff. Any HTTP status is retried: a clip may 404 while it is processed. */
function classifyFailure(error: unknown): {message: string; isRetryable: boolean} {
  const isInvalidClip = error instanceof Refusal && error.status < 500;
  if (isInvalidClip || error instanceof ForbiddenAddress) {
    return {message: error.message, isRetryable: false};
  }
  if (error instanceof HttpStatusError) {
    return {message: `The camera system answered with error ${error.status}.`, isRetryable: true};
  }
  return {message: 'The download failed or took too long.', isRetryable: true};
}

/** Matches on `clipUrl`, so a URL that was replaced during the attempt stays pending. */
async function recordFailure(db: Db, download: PendingDownload, message: string) {
  await db.run(sql`
    update safety_events set clip_url = null, clip_error = ${message}
    where id = ${download.eventId} and clip_url = ${download.clipUrl}`);
  announceChange(
    db,
    staffAnd(download.fleetId, [download.driverId]),
    'safety-events',
    'connections',
  );
}

export const downloadClipJob: Job<{eventId: string}> = {
  name: 'download-safety-clip',
  maxAttempts: MAX_ATTEMPTS,
  async run({eventId}, services, attempt) {
    const download = await services.db.first<PendingDownload>(sql`
      select id as event_id, fleet_id, driver_id, clip_url from safety_events
      where id = ${eventId} and clip_url is not null`);
    if (!download) return;
    try {
      await downloadClip(download, services);
    } catch (error) {
      const {message, isRetryable} = classifyFailure(error);
      if (isRetryable && !attempt.isLast) throw error;
      await recordFailure(services.db, download, message);
    }
  },
};

export function enqueueClipDownloads(tx: Db, fleetId: string, eventIds: string[]) {
  const queueIndex = parseInt(fleetId.slice(0, 8), 16) % QUEUE_COUNT;
  const orders = eventIds.map(eventId => ({
    payload: {eventId},
    key: `${downloadClipJob.name}:${eventId}`,
    queueName: `${downloadClipJob.name}:${queueIndex}`,
  }));
  return enqueue(tx, downloadClipJob, orders);
}
