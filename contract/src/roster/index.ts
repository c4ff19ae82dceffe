export * from './readiness';
export * from './routes';
export type {RosterEntry} from './schemas';
