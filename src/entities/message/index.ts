export * from './model/onScreen';
export type {ThreadAddress} from './model/outgoing';
