import {useQuery} from '@tanstack/react-query';
import {routes, type PhotoSize} from '@vanside/contract';
import {useSession} from '@/shared/auth';
import type {LocalFile} from '@/shared/device';
import type {KeptFile} from '@/shared/lib';

/** A media key, or a photo that is still on this phone. */
export type PhotoSource = string | KeptFile | LocalFile;

function idOf(source: PhotoSource): string {
  if (typeof source === 'string') return source;
  return 'uri' in source ? source.uri : source.storedName;
}

/** Where to draw a photo from: undefined while that is found out, and null when it can't be had. */
export function usePhotoUri(source: PhotoSource, size: PhotoSize) {
  const {api, downloads, files} = useSession();

  async function locate() {
    if (typeof source !== 'string') {
      return 'uri' in source ? source.uri : ((await files.open(source))?.uri ?? null);
    }
    // Through the client rather than by the image itself, which could not renew a token.
    return downloads.uriOf(`${source}-${size}`, () =>
      api.download(routes.getMedia, {params: {key: source}, query: {size}}),
    );
  }

  const {data, isError, isFetching} = useQuery({
    queryKey: ['photo', idOf(source), size],
    queryFn: locate,
    staleTime: Infinity,
    // Has a photo that failed to load tried again when the connection returns.
    meta: {topics: []},
  });
  return data === undefined && isError && !isFetching ? null : data;
}
