export type * from './alerts';
export * from './context';
export type * from './device';
export type * from './network';
export type * from './storage';
export type * from './surfaces';
