import {skipToken, useQuery} from '@tanstack/react-query';
import {useSession} from '@/shared/auth/contexts';
import type {KeptFile} from './personalFiles';

/** Where a kept file is now: undefined while that is looked up, and null when the file is gone. */
export function useKeptUri(file: KeptFile | undefined): string | null | undefined {
  const {files} = useSession();
  return useQuery({
    queryKey: ['kept-file', file?.storedName],
    queryFn: file ? async () => (await files.open(file))?.uri ?? null : skipToken,
  }).data;
}
