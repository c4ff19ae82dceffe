import {
  routes,
  type Route,
  type RouteInput,
  type RouteResponse,
  type Topic,
} from '@vanside/contract';
import type {AxiosRequestConfig} from 'axios';
import type {Device, LocalFile, Tokens} from '@/shared/device';
import {ApiError, hasStatus} from './ApiError';
import {createTransport} from './transport';

// Long enough for a photo on one bar of signal.
const FILE_TIMEOUT_MS = 180_000;

interface ApiOptions {
  device: Pick<Device, 'serverUrl' | 'httpAdapter' | 'connectivity' | 'vault' | 'files'>;
  tokens: Tokens;
  onRenewed?(): void;
  /** The server has refused the refresh token: the sign-in is over. */
  onEnded?(): void;
  onWritten?(topics: readonly Topic[]): void;
}

interface Upload<R extends Route> {
  /** Its `body` goes as text fields beside the file. */
  input?: RouteInput<R>;
  onProgress?(fraction: number): void;
}

export type Api = ReturnType<typeof createApi>;

/** The client of one sign-in. */
export function createApi({device, tokens, onRenewed, onEnded, onWritten}: ApiOptions) {
  const transport = createTransport(device);
  let renewal: Promise<void> | undefined;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw ApiError.unreachable();
  }

  async function renewTokens() {
    try {
      const body = {refreshToken: tokens.refreshToken};
      const renewed = await transport(routes.refreshTokens, {body});
      // By now the vault may be the next person's.
      assertOpen();
      // Stored before use, since using the new pair is what retires the old one.
      await device.vault.write(renewed);
      tokens = renewed;
      onRenewed?.();
    } catch (error) {
      // Any other failure says nothing of the sign-in, or of the call that is waiting.
      if (!hasStatus(error, 401)) throw ApiError.unreachable();
      if (!isClosed) onEnded?.();
      throw error;
    }
  }

  async function withToken<Answer>(request: (accessToken: string) => Promise<Answer>) {
    const {accessToken} = tokens;
    try {
      return await request(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401) || isClosed) throw error;
      if (accessToken === tokens.accessToken) {
        await (renewal ??= renewTokens().finally(() => (renewal = undefined)));
      }
      return request(tokens.accessToken);
    }
  }

  async function send<R extends Route, Answer = RouteResponse<R>>(
    route: R,
    input?: RouteInput<R>,
    config: AxiosRequestConfig = {},
  ) {
    const answer = await withToken(accessToken => {
      assertOpen();
      const headers = {...config.headers, Authorization: `Bearer ${accessToken}`};
      return transport<R, Answer>(route, input, {...config, headers});
    });
    if (route.method !== 'GET' && route.topics && !isClosed) onWritten?.(route.topics);
    return answer;
  }

  return {
    call: <R extends Route>(route: R, input?: RouteInput<R>) => send<R>(route, input),

    async upload<R extends Route>(route: R, file: LocalFile, {input, onProgress}: Upload<R> = {}) {
      const data = await device.files.toFormData(file);
      for (const [name, value] of Object.entries(input?.body ?? {})) {
        if (value != null) data.append(name, String(value));
      }
      return send<R>(route, input, {
        data,
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: FILE_TIMEOUT_MS,
        onUploadProgress: onProgress && (({progress}) => onProgress(progress ?? 0)),
      });
    },

    download: <R extends Route>(route: R, input?: RouteInput<R>) =>
      send<R, Blob>(route, input, {responseType: 'blob', timeout: FILE_TIMEOUT_MS}),

    accessToken: () => tokens.accessToken,

    close() {
      isClosed = true;
    },
  };
}
