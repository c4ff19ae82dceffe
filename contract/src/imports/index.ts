export * from './batches';
export * from './routes';
export * from './schemas';
