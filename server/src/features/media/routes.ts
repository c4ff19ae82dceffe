import {routes} from '@vanside/contract';
import {notFound} from '../../platform/errors';
import {handle} from '../../platform/http';
import {findMedia, mayRead} from './queries';
import {storePhoto, thumbnailName} from './storage';

export const handlers = [
  handle(routes.uploadMedia, async ({caller, file}, services) => ({
    key: await storePhoto(caller, file.content, services),
  })),

  handle(routes.getMedia, async ({caller, params: {key}, query, response}, {db, files}) => {
    const media = await findMedia(db, key);
    if (!media || (caller && !mayRead(caller, media))) throw notFound('file');
    const isThumbnail = query.size === 'thumb' && media.contentType.startsWith('image/');
    files.send(response, isThumbnail ? thumbnailName(key) : key, media.contentType);
  }),
];
