export type * from './feature';
export * from './screens';
export * from './shown';
export * from './useNavigate';
