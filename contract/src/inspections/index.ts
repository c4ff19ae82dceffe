export * from './checklist';
export * from './inputs';
export * from './routes';
export * from './schemas';
