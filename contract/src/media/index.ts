import {object} from 'yup';
import {ROLES, anId, choiceField, idField, limits, route} from '../core';

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const mediaRoutes = {
  uploadMedia: route({
    method: 'POST',
    path: '/media',
    summary: 'Stores a photo or a signature image',
    access: ROLES,
    upload: {maxBytes: limits.photoBytes, label: 'A photo'},
    status: 201,
    response: object({key: anId}),
  }),
  getMedia: route({
    method: 'GET',
    path: '/media/:key',
    summary: 'An image, for those who may read the record it belongs to',
    access: ROLES,
    signable: true,
    params: object({key: idField('The key').required()}),
    query: object({size: choiceField('The size', PHOTO_SIZES).default('full')}),
    produces: ['image/jpeg', 'image/png'],
  }),
};
