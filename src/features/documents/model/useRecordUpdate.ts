import {routes, type DocumentRecord} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {readOptions, updateCached} from '@/shared/api';
import {useSession} from '@/shared/auth';

/** Returns an `onSuccess` callback that caches the returned record and shows `successMessage`. */
export function useRecordUpdate(successMessage: string) {
  const {api, queryClient} = useSession();
  const showToast = useToast();
  return (record: DocumentRecord) => {
    const queryOptions = readOptions(api, routes.getDocument, {params: {id: record.id}});
    updateCached(queryClient, queryOptions, () => record);
    showToast(successMessage);
  };
}
