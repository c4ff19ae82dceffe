export * from './inputs';
export * from './routes';
export * from './schemas';
export * from './signature';
export * from './words';
