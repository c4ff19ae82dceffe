export * from './announcements';
export * from './frames';
export * from './routes';
export * from './threads';
