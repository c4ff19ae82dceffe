export {ApiError, hasStatus, messageOf} from './ApiError';
export type {Api} from './client';
export * from './formErrors';
export {cachingOf, pagesOptions, readOptions, updateCached} from './reads';
export * from './useRead';
export * from './useWrite';
