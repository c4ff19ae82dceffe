export * from './advice';
export * from './formula';
export * from './routes';
export * from './schemas';
export * from './words';
