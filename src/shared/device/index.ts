export type * from './alerts';
export * from './context';
export * from './data-uri';
export type * from './device';
export type * from './network';
export type * from './storage';
export type * from './surfaces';
