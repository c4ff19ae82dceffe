import type {
  LinkScope,
  Route,
  RouteBody,
  RouteParams,
  RouteQuery,
  RouteResponse,
} from '@vanside/contract';
import type {Request, Response} from 'express';
import type {Caller, LinkCaller} from '../caller';
import type {Services} from '../services';

export interface UploadedFile {
  name: string;
  content: Buffer;
}

type CallerOf<R extends Route> = R extends {access: 'public'}
  ? null
  : R extends {access: {scope: LinkScope}}
    ? LinkCaller
    : R extends {signable: true}
      ? Caller | null
      : Caller;

/** A request that has passed its route's access check and schemas. */
export interface Call<R extends Route> {
  /** Null on a public route, and for a signed link. */
  caller: CallerOf<R>;
  params: RouteParams<R>;
  query: RouteQuery<R>;
  body: RouteBody<R>;
  file: R extends {upload: object} ? UploadedFile : undefined;
  now: Date;
  request: Request;
  /** For sending a file, or another status than the route's usual one. */
  response: Response;
}

// A handler that sends a file answers through `response`, and returns nothing.
type Answer<R extends Route> =
  | Exclude<RouteResponse<R>, undefined>
  | (R extends {response: object; produces?: never} ? never : void);

export interface Handler {
  route: Route;
  respond: (call: never, services: Services) => Promise<unknown>;
}

export function handle<R extends Route>(
  route: R,
  respond: (call: Call<R>, services: Services) => Promise<Answer<R>>,
): Handler {
  return {route, respond};
}
