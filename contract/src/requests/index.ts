export * from './days';
export * from './inputs';
export * from './routes';
export * from './schemas';
