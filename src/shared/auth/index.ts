export {createAuth} from './auth';
export * from './contexts';
export * from './preferences';
export type {Session} from './session';
export * from './useDraft';
export * from './useMe';
