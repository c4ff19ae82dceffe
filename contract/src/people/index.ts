export * from './authority';
export * from './routes';
export * from './schemas';
