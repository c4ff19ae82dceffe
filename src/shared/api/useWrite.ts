import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import type {Route, RouteInput, RouteResponse} from '@vanside/contract';
import {useSession} from '@/shared/auth/contexts';
import {ApiError} from './ApiError';
import type {Api} from './client';

interface WriteOptions<Result, Input> extends Pick<
  UseMutationOptions<Result, Error, Input>,
  'onSuccess' | 'onError' | 'onSettled'
> {
  /** Starts the sentence "… needs a connection", as "Signing" does. */
  action?: string;
}

/** Work of several calls that the person waits for. It is never queued: offline, it fails at once. */
export function useOnlineAction<Result, Input = void>(
  perform: (api: Api, input: Input) => Promise<Result>,
  {action = 'This', ...callbacks}: WriteOptions<Result, Input> = {},
) {
  const {api} = useSession();
  return useMutation({
    ...callbacks,
    async mutationFn(input: Input) {
      try {
        return await perform(api, input);
      } catch (error) {
        if (!(error instanceof ApiError && error.isUnreachable)) throw error;
        throw ApiError.unreachable(`${action} needs a connection. Try again when you have signal.`);
      }
    },
  });
}

/** One write that the person waits for. Reads that share a topic with it are then fetched again. */
export function useWrite<R extends Route>(
  route: R,
  options?: WriteOptions<RouteResponse<R>, RouteInput<R>>,
) {
  return useOnlineAction<RouteResponse<R>, RouteInput<R>>(
    (api, input) => api.call(route, input),
    options,
  );
}
