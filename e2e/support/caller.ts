import {pathOf, type Route, type RouteInput, type RouteResponse} from '@vanside/contract';
import axios from 'axios';

/** A file as Playwright's file chooser takes it. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface AnyInput {
  params?: Record<string, string | number>;
  query?: object;
  body?: object;
  file?: TestFile;
}

function multipart({name, mimeType, buffer}: TestFile, fields: object = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, String(value));
  form.append('file', new Blob([new Uint8Array(buffer)], {type: mimeType}), name);
  return form;
}

/** Calls the contract's routes with an access token or a link key. A refusal throws. */
export function createCaller(serverUrl: string, token: string) {
  return async <R extends Route>(route: R, input?: RouteInput<R> & {file?: TestFile}) => {
    const {params, query, body, file} = (input ?? {}) as AnyInput;
    const {status, data} = await axios.request<RouteResponse<R>>({
      method: route.method,
      url: serverUrl + pathOf(route, params),
      params: query,
      data: file ? (route.streams ? file.buffer : multipart(file, body)) : body,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(route.streams && {'Content-Type': route.streams}),
      },
      validateStatus: null,
    });
    if (status >= 400) {
      throw new Error(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(data)}`);
    }
    return data;
  };
}
