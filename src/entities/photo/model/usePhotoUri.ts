import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {routes, type PhotoSize} from '@vanside/contract';
import {useSession} from '@/shared/auth';
import type {LocalFile} from '@/shared/device';
import type {KeptFile} from '@/shared/lib';

/** A media key, or a photo that is still on this phone. */
export type PhotoSource = string | KeptFile | LocalFile;

function getSourceId(source: PhotoSource): string {
  if (typeof source === 'string') return source;
  return 'uri' in source ? source.uri : source.storedName;
}

/** Returns the local URI of `source`: undefined while it loads, and null when it is unavailable. */
export function usePhotoUri(source: PhotoSource, size: PhotoSize, {keepPrevious = false} = {}) {
  const {api, downloads, files} = useSession();

  async function resolveUri() {
    if (typeof source !== 'string') {
      return 'uri' in source ? source.uri : ((await files.open(source))?.uri ?? null);
    }
    // Through the client rather than by the image itself, which could not renew a token.
    return downloads.uriOf(`${source}-${size}`, () =>
      api.download(routes.getMedia, {params: {key: source}, query: {size}}),
    );
  }

  const {data, isError, isFetching} = useQuery({
    queryKey: ['photo', getSourceId(source), size],
    queryFn: resolveUri,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    staleTime: Infinity,
    // A query with `topics` is refetched on reconnect, which retries a failed download.
    meta: {topics: []},
  });
  return data === undefined && isError && !isFetching ? null : data;
}
