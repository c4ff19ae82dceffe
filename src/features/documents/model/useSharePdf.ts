import {documentFileName, routes, type IssuedDocument} from '@vanside/contract';
import {useOnlineAction} from '@/shared/api';
import {useDevice} from '@/shared/device';
import {useFleetClock} from '@/shared/lib';
import {useErrorToast} from '@/shared/ui/useErrorToast';

export function useSharePdf({id, kind, createdAt}: IssuedDocument) {
  const device = useDevice();
  const {wallTime} = useFleetClock();

  const mutation = useOnlineAction(
    async api => {
      const content = await api.download(routes.getDocumentPdf, {params: {id}});
      const name = documentFileName(kind, wallTime(createdAt).date);
      await device.share({name, type: 'application/pdf', content});
    },
    {action: 'Making the PDF', onError: useErrorToast()},
  );
  return {sharePdf: () => mutation.mutate(), isSharing: mutation.isPending};
}
