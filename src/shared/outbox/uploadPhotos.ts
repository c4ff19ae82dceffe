import {routes} from '@vanside/contract';
import {ApiError} from '@/shared/api/ApiError';
import type {Api} from '@/shared/api/client';
import type {PersonalFiles} from '@/shared/lib/personalFiles';
import type {OutboxItem} from './items';
import type {Shelf} from './shelf';

const PROGRESS_STEPS = 20;
const PHOTO_GONE = {code: 'photo_gone', message: 'A photo is no longer on this phone.'};

/** Uploads the photos that have no key yet, storing each key as it comes. Answers all the keys. */
export async function uploadPhotos(
  {clientId, photos: queued}: OutboxItem,
  {api, files, shelf}: {api: Api; files: PersonalFiles; shelf: Shelf},
): Promise<string[]> {
  const photos = [...queued];

  function showProgress(photosDone: number) {
    const progress = Math.round((photosDone / photos.length) * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress !== shelf.find(clientId)?.progress) shelf.show(clientId, {progress});
  }

  for (const [index, photo] of queued.entries()) {
    if (photo.key) continue;
    // Uploading a missing file fails like a lost connection, and would be retried for ever.
    const file = await files.open(photo);
    if (!file) throw new ApiError(410, {error: PHOTO_GONE});

    showProgress(index);
    const {key} = await api.upload(routes.uploadMedia, file, {
      onProgress: fraction => showProgress(index + fraction),
    });
    photos[index] = {...photo, key};
    await shelf.change(clientId, {photos: [...photos]});
  }
  return photos.flatMap(photo => photo.key ?? []);
}
