import {pathOf, type Route, type RouteInput, type RouteResponse} from '@vanside/contract';

export interface LooseInput {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  /** Sent as multipart, with `body` as its text fields. */
  file?: {name: string; content: Buffer | string};
  /** Sent as it is, in place of `body`. */
  raw?: Buffer | string;
  headers?: Record<string, string>;
}

const textEntries = (values: unknown) =>
  Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);

const blobOf = (content: Buffer | string, type?: string) =>
  new Blob([Buffer.from(content)], {type});

function encodeBody(route: Route, {body, file, raw}: LooseInput) {
  if (raw !== undefined) return blobOf(raw, route.streams ?? 'application/json');
  if (!file)
    return body === undefined ? undefined : blobOf(JSON.stringify(body), 'application/json');
  const form = new FormData();
  textEntries(body).forEach(([name, value]) => form.append(name, value));
  form.append('file', blobOf(file.content), file.name);
  return form;
}

/** Calls the API over HTTP, with a person's access token, a link key or nothing. */
export function createClient(serverUrl: string, token?: string) {
  /** Any input and any outcome. A successful JSON answer must fit its contract schema. */
  async function attempt(route: Route, input: LooseInput = {}) {
    const query = new URLSearchParams(textEntries(input.query));
    const response = await fetch(`${serverUrl}${pathOf(route, input.params)}?${query}`, {
      method: route.method,
      headers: {...(token && {Authorization: `Bearer ${token}`}), ...input.headers},
      body: encodeBody(route, input),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const body = isJson ? JSON.parse(bytes.toString()) : undefined;
    if (response.ok && isJson) route.response?.validateSync(body, {strict: true});
    return {status: response.status, headers: response.headers, body, bytes};
  }

  /** Typed by the contract, and throws unless the server agrees. */
  async function call<R extends Route>(
    route: R,
    input?: RouteInput<R> & Pick<LooseInput, 'file' | 'raw'>,
  ) {
    const {status, body} = await attempt(route, input as LooseInput);
    if (status >= 300)
      throw new Error(`${route.method} ${route.path}: ${status} ${JSON.stringify(body)}`);
    return body as RouteResponse<R>;
  }

  return {attempt, call};
}

export type Client = ReturnType<typeof createClient>;
