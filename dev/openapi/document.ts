import {
  WEBHOOK_EVENT_TYPES,
  buildWebhookPayloadSchema,
  routes,
  type LinkScope,
  type Route,
  type WebhookEventType,
} from '@vanside/contract';
import type {AnySchema} from 'yup';
import packageJson from '../../package.json';
import {convertToJsonSchema} from './json-schema';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const ERROR_RESPONSE = {
  description:
    '400 invalid input, 401 missing or revoked key, 403 wrong scope, 404 not found, 409 conflict, 413 too large, 415 wrong media type, 503 retry later.',
  content: {
    'application/json': {
      schema: {
        type: 'object',
        required: ['error'],
        properties: {
          error: {
            type: 'object',
            required: ['code', 'message'],
            properties: {
              code: {type: 'string'},
              message: {type: 'string'},
              fields: {type: 'object', additionalProperties: {type: 'string'}},
            },
          },
        },
      },
    },
  },
};

const WEBHOOK_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

const buildJsonContent = (schema: AnySchema) => ({
  'application/json': {schema: convertToJsonSchema(schema)},
});

function buildParameters(location: 'path' | 'query', objectSchema?: AnySchema) {
  if (!objectSchema) return [];
  const {properties = {}, required = []} = convertToJsonSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function buildRequestBody({body, streams}: Route) {
  if (streams) return {required: true, content: {[streams]: {}}};
  return body && {required: true, content: buildJsonContent(body)};
}

function buildSuccessResponse({status, response, produces = []}: Route) {
  if (!response && produces.length === 0) return {204: {description: 'Success.'}};
  const fileContent = Object.fromEntries(produces.map(mediaType => [mediaType, {}]));
  return {
    [status ?? 200]: {
      description: 'Success.',
      content: {...(response && buildJsonContent(response)), ...fileContent},
    },
  };
}

function buildOperation(operationId: string, route: Route, scope: LinkScope) {
  return {
    operationId,
    summary: route.summary,
    security: [{linkKey: [scope]}],
    parameters: [
      ...buildParameters('path', route.params),
      ...buildParameters('query', route.query),
    ],
    requestBody: buildRequestBody(route),
    responses: {...buildSuccessResponse(route), default: {$ref: '#/components/responses/Error'}},
  };
}

function buildPaths() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    if (route.access === 'public' || !('scope' in route.access)) continue;
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    const operation = buildOperation(operationId, route, route.access.scope);
    paths[path] = {...paths[path], [route.method.toLowerCase()]: operation};
  }
  return paths;
}

function buildWebhook(type: WebhookEventType) {
  return {
    post: {
      summary: `The ${type} event, signed according to Standard Webhooks`,
      security: [],
      parameters: WEBHOOK_HEADERS.map(name => ({
        name,
        in: 'header',
        required: true,
        schema: {type: 'string'},
      })),
      requestBody: {required: true, content: buildJsonContent(buildWebhookPayloadSchema(type))},
      responses: {'2XX': {description: 'Acknowledges the event. Any other status is retried.'}},
    },
  };
}

/** Describes the routes that accept a link key, and the webhooks. */
export function buildOpenApiDocument() {
  return {
    openapi: '3.1.0',
    info: {
      title: 'Vanside employer API',
      version: packageJson.version,
      description:
        'Generated from the contract by `npm run openapi`. The guide is docs/employer-systems.md.',
    },
    paths: buildPaths(),
    webhooks: Object.fromEntries(WEBHOOK_EVENT_TYPES.map(type => [type, buildWebhook(type)])),
    components: {
      securitySchemes: {linkKey: {type: 'http', scheme: 'bearer'}},
      responses: {Error: ERROR_RESPONSE},
    },
  };
}
