import type {ClientFrame, Route, RouteResponse, ServerFrame} from '@vanside/contract';
import {AxiosError, type AxiosAdapter} from 'axios';
import type {Connectivity, SocketListeners, SocketOpener} from '@/shared/device';

interface SeenRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: string | undefined;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

/** An error answer in the API's shape. `beside` holds fields such as `attemptsLeft`. */
export const refusal = (status: number, message: string, beside: object = {}) =>
  new Refusal(status, {error: {code: 'refused', message}, ...beside});

type Answer<R extends Route> = RouteResponse<R> | Refusal;
type Script<R extends Route> =
  Answer<R> | ((request: SeenRequest) => Answer<R> | Promise<Answer<R>>);

const isFor = (route: Route, {method, path}: SeenRequest) =>
  method === route.method && new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path);

/** A network with a server on it that answers as a test says. Other routes answer 404. */
export function createScriptedServer() {
  const scripts: {route: Route; script: unknown}[] = [];
  const requests: SeenRequest[] = [];
  const framesReceived: ClientFrame[] = [];
  const sockets = new Set<SocketListeners>();
  const watchers = new Set<(online: boolean) => void>();
  let online = true;

  const httpAdapter: AxiosAdapter = async config => {
    if (!online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request: SeenRequest = {
      method: config.method?.toUpperCase() ?? 'GET',
      path: new URL(config.url ?? '', config.baseURL).pathname,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.get('Authorization')?.toString(),
    };
    requests.push(request);

    const {script} = scripts.find(({route}) => isFor(route, request)) ?? {
      script: refusal(404, `The test gave no answer for ${request.method} ${request.path}.`),
    };
    const answer: unknown = typeof script === 'function' ? await script(request) : script;
    const {status, body} = answer instanceof Refusal ? answer : {status: 200, body: answer};
    const response = {status, statusText: '', data: body, headers: {}, config};
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  const hangUp = (socket: SocketListeners, code?: number) => {
    if (sockets.delete(socket)) socket.onClose(code);
  };
  const dropSockets = (code?: number) => [...sockets].forEach(socket => hangUp(socket, code));

  const openSocket: SocketOpener = (_url, _accessToken, socket) => {
    sockets.add(socket);
    void Promise.resolve().then(() => {
      if (!online || !sockets.has(socket)) return hangUp(socket);
      socket.onOpen();
      socket.onMessage(JSON.stringify({type: 'ready', data: {now: new Date().toISOString()}}));
    });
    return {
      send: text => void framesReceived.push(JSON.parse(text)),
      close: () => void Promise.resolve(socket).then(hangUp),
    };
  };

  const connectivity: Connectivity = {
    isOnline: () => online,
    subscribe(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };

  return {
    network: {httpAdapter, openSocket, connectivity},
    framesReceived,
    dropSockets,
    /** The latest script for a route wins. */
    answer: <R extends Route>(route: R, script: Script<R>) => void scripts.unshift({route, script}),
    requestsTo: (route: Route) => requests.filter(request => isFor(route, request)),
    sendFrame: (frame: ServerFrame) =>
      sockets.forEach(socket => socket.onMessage(JSON.stringify(frame))),
    setOnline(next: boolean) {
      online = next;
      if (!online) dropSockets();
      watchers.forEach(watcher => watcher(online));
    },
  };
}
