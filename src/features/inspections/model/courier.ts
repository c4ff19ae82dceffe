import {
  dateInWords,
  hasFailed,
  inspectionSchema,
  itemsInWords,
  routes,
  type Inspection,
} from '@vanside/contract';
import type {QueuedInspection} from '@/entities/inspection';
import type {ThreadAddress} from '@/entities/message';
import {hasStatus, readOptions, updateCached} from '@/shared/api';
import type {Courier, NewItem} from '@/shared/outbox';
import type {DeliveryTools} from '@/shared/outbox/items';
import {getQueuedChecklist} from './queuedChecklist';
import {vanInWords} from './words';

/** A message holds one photo, so a fault's note goes with the first of its photos. */
function faultsAsMessages(queued: QueuedInspection, thread: ThreadAddress): NewItem[] {
  const {vanId, date} = queued.payload;
  const van = vanId ? `van ${vanId}` : 'my van';

  return getQueuedChecklist(queued)
    .filter(hasFailed)
    .flatMap(({item, note, photos}) => {
      const report =
        `${itemsInWords([item])} failed on ${van}: ${note}\n` +
        `(Sent here because I already have an inspection for ${dateInWords(date)}.)`;
      return photos.map((photo, index) => ({
        kind: 'message',
        payload: {...thread, body: index === 0 ? report : ''},
        photos: [photo],
      }));
    });
}

/** So that the day never shows as Due between leaving the outbox and the next fetch. */
async function remember(inspection: Inspection, {api, queryClient}: DeliveryTools) {
  const {id, date, performedAt, defects} = inspection;
  await queryClient.query({
    ...readOptions(api, routes.getInspection, {params: {id}}),
    initialData: inspection,
  });
  updateCached(queryClient, readOptions(api, routes.getToday), today =>
    today.date === date
      ? {...today, inspection: {id, performedAt, failCount: defects.length}}
      : today,
  );
}

export const inspectionCourier: Courier<'inspection'> = {
  describe({payload: {vanId, items}}) {
    const failed = itemsInWords(items.filter(hasFailed).map(({item}) => item));
    return {
      title: 'Vehicle inspection',
      summary: `${vanInWords(vanId)} · ${failed ? `${failed} failed` : 'All passed'}`,
    };
  },

  async deliver(queued, tools) {
    const {performedAt, odometer, vanId, location} = queued.payload;
    const items = getQueuedChecklist(queued).map(({photos, ...entry}) => ({
      ...entry,
      photoKeys: photos.flatMap(photo => photo.key ?? []),
    }));
    const body = {clientId: queued.clientId, performedAt, odometer, vanId, location, items};

    try {
      await remember(await tools.api.call(routes.submitInspection, {body}), tools);
      return [];
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      await remember(inspectionSchema.cast(error.body.inspection), tools);
      return faultsAsMessages(queued, {driverId: tools.me.id, kind: 'Dispatch'});
    }
  },
};
