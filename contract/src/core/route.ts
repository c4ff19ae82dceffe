import type {InferType, Schema} from 'yup';
import type {LinkScope, Role} from './roles';

/** The kinds of data that can change. The live socket names these, and the app refetches by them. */
export const TOPICS = [
  'assignments',
  'bag-orders',
  'bag-types',
  'change-log',
  'connections',
  'documents',
  'fleet',
  'inspections',
  'notifications',
  'people',
  'requests',
  'safety-events',
  'scores',
  'threads',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Anyone, signed-in people with one of these roles, or a link key with this scope. */
export type Access = 'public' | readonly Role[] | {readonly scope: LinkScope};

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** A link that the server signed for this path opens it too, with no token. */
  signable?: true;
  params?: Schema;
  query?: Schema;
  /** The JSON body, or the text fields of an upload. */
  body?: Schema;
  /** A multipart body with one file, in the field `file`. */
  upload?: {maxBytes: number; label: string};
  /** The media type of a body that the handler streams itself. */
  streams?: string;
  /** The JSON answer. With neither this nor `produces`, the route answers 204. */
  response?: Schema;
  /** The media types of an answer that is a file. */
  produces?: readonly string[];
  status?: 201 | 202;
  /** What a read depends on, or what a write changes. */
  topics?: readonly Topic[];
}

/** Declares a route once, for the server, the app's client, the access test and OpenAPI. */
export const route = <const R extends Route>(declaration: R): R => declaration;

type Part<R, Name extends keyof Route> =
  R extends Record<Name, infer S extends Schema> ? InferType<S> : undefined;

export type RouteParams<R extends Route> = Part<R, 'params'>;
export type RouteQuery<R extends Route> = Part<R, 'query'>;
export type RouteBody<R extends Route> = Part<R, 'body'>;
export type RouteResponse<R extends Route> = Part<R, 'response'>;

/** What a caller supplies: only the parts that the route declares. */
export type RouteInput<R extends Route> = (R extends {params: Schema}
  ? {params: RouteParams<R>}
  : {params?: never}) &
  (R extends {body: Schema} ? {body: RouteBody<R>} : {body?: never}) &
  (R extends {query: Schema} ? {query?: Partial<RouteQuery<R>>} : {query?: never});

export function pathOf({path}: Route, params: Record<string, string | number> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
