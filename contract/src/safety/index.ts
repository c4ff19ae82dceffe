export * from './event-types';
export * from './inputs';
export * from './routes';
export * from './schemas';
export * from './score-effect';
export * from './severity';
export * from './transitions';
