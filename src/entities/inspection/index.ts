export * from './model/draft';
export * from './model/queued';
