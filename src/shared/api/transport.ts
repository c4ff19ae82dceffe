import {
  pathOf,
  type ErrorBody,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@vanside/contract';
import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import type {Device} from '@/shared/device';
import {ApiError} from './ApiError';

const TIMEOUT_MS = 20_000;

interface InputParts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

/** Sends one request as the contract declares it, and fails with an `ApiError`. */
export type Transport = <R extends Route, Answer = RouteResponse<R>>(
  route: R,
  input?: RouteInput<R>,
  config?: AxiosRequestConfig,
) => Promise<NoInfer<Answer>>;

export function createTransport(
  device: Pick<Device, 'serverUrl' | 'httpAdapter' | 'connectivity'>,
): Transport {
  const http = axios.create({
    baseURL: device.serverUrl,
    adapter: device.httpAdapter,
    timeout: TIMEOUT_MS,
  });

  return async <Answer>(route: Route, input: object = {}, config?: AxiosRequestConfig) => {
    if (!device.connectivity.isOnline()) throw ApiError.unreachable();
    const {params, query, body}: InputParts = input;
    try {
      const answer = await http.request<Answer>({
        method: route.method,
        url: pathOf(route, params),
        params: query,
        data: body,
        ...config,
      });
      return answer.data;
    } catch (error) {
      if (!isAxiosError<ErrorBody | Blob | null>(error)) throw error;
      if (!error.response) throw ApiError.unreachable();
      throw new ApiError(error.response.status, await errorBodyOf(error.response.data));
    }
  };
}

// A refused download arrives in the form that was asked for.
async function errorBodyOf(data: ErrorBody | Blob | null): Promise<Partial<ErrorBody>> {
  if (!(data instanceof Blob)) return data ?? {};
  return (await new Response(data).json().catch(() => ({}))) as Partial<ErrorBody>;
}
