export * from './exports';
export * from './routes';
export * from './schemas';
