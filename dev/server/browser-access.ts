import type {IncomingMessage} from 'node:http';
import type {RequestHandler} from 'express';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Phones need no CORS. The preview does, since it is served from another port. */
export const allowPreview: RequestHandler = (request, response, next) => {
  const {origin = ''} = request.headers;
  if (!LOOPBACK_ORIGIN.test(origin)) return next();
  response.set({
    'Access-Control-Allow-Origin': origin,
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type, Range',
    'Access-Control-Expose-Headers': '*',
    'Access-Control-Max-Age': '7200',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};

/** A browser can't set a header on a WebSocket, so the preview sends its token as a subprotocol. */
export function moveTokenToHeader({headers}: IncomingMessage): void {
  const token = /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '')?.[1];
  if (token) headers.authorization = `Bearer ${token}`;
}
