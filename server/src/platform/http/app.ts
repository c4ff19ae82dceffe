import {routes} from '@vanside/contract';
import express, {type ErrorRequestHandler, type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Gatekeeper} from '../caller';
import {Refusal, asRefusal, notFound} from '../errors';
import type {Services} from '../services';
import {validate} from '../validate';
import {admit} from './access';
import {bodyReaderFor, statusOf} from './bodies';
import {createEncryptionCheck} from './encryption';
import type {Handler} from './handler';

const METHODS = {GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete'} as const;

function serve(
  {route, respond}: Handler,
  gatekeeper: Gatekeeper,
  services: Services,
): RequestHandler {
  const readBody = bodyReaderFor(route);
  // The pattern, not the address: that can hold a search for a name, or a signed link.
  const name = `${route.method} ${route.path}`;
  const usualStatus = route.status ?? (route.response || route.produces ? 200 : 204);

  return async (request, response) => {
    const startedAt = performance.now();
    let status = usualStatus;
    try {
      // Access comes first, so that a stranger's upload is never read.
      const caller = await admit(route, request, gatekeeper, services);
      const file = readBody && (await readBody(request, response));
      const call: Record<string, unknown> = {
        caller,
        file,
        now: services.clock(),
        request,
        response,
      };
      if (route.params) call.params = validate(route.params, request.params);
      if (route.query) call.query = validate(route.query, request.query);
      if (route.body) call.body = validate(route.body, request.body ?? {});

      response.status(usualStatus);
      const answer = await respond(call as never, services);
      if (answer !== undefined) response.json(answer);
      else if (!route.produces) response.end();
      status = response.statusCode;
    } catch (error) {
      const refusal = asRefusal(error);
      status = refusal.status;
      throw refusal;
    } finally {
      services.log.info({status, ms: Math.round(performance.now() - startedAt)}, name);
    }
  };
}

// Express raises errors of its own for a malformed address, a missing file or an impossible Range.
function explain(error: unknown): Refusal {
  const status = statusOf(error) ?? 500;
  if (error instanceof Refusal || status >= 500) return asRefusal(error);
  return status === 404
    ? notFound('file')
    : new Refusal(status, 'invalid', "That request can't be met.");
}

export function createHttpApp(
  handlers: Handler[],
  gatekeeper: Gatekeeper,
  services: Services,
): Express {
  const {trustedProxies} = services.settings;
  const assertEncrypted = createEncryptionCheck(trustedProxies);
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.disable('etag').disable('x-powered-by');
  app.use(
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    (request, response, next) => {
      if (request.path !== routes.checkHealth.path) assertEncrypted(request);
      // Android would otherwise keep answers on disk, past a sign-out.
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  );

  // A fixed path comes before a pattern that would swallow it: /documents/counts, /documents/:id.
  const patternCount = ({route}: Handler) => route.path.split(':').length;
  for (const handler of handlers.toSorted(
    (one, other) => patternCount(one) - patternCount(other),
  )) {
    app[METHODS[handler.route.method]](handler.route.path, serve(handler, gatekeeper, services));
  }

  const answerFailure: ErrorRequestHandler = (err: unknown, _request, response, _next) => {
    const {status, body} = explain(err);
    if (status >= 500) services.log.error({err}, 'request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').json(body);
  };
  app.use((_request, _response, next) => next(notFound('address')));
  app.use(answerFailure);
  return app;
}
