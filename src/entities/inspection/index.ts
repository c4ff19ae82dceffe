export * from './model/queued';
