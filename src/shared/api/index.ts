export {ApiError, hasStatus, messageOf} from './ApiError';
export type {Api} from './client';
export * from './formErrors';
export * from './listFallback';
export * from './offlineQueries';
export {pagesOptions, readOptions, updateCached} from './reads';
export * from './useFormSubmit';
export * from './useRead';
export * from './useWrite';
