export * from './counts';
export * from './inputs';
export * from './routes';
export * from './schemas';
