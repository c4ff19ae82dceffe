export type {Live} from './live';
export * from './useLiveFrame';
