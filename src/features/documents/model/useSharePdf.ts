import {documentFileName, routes, type IssuedDocument} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {messageOf, useOnlineAction} from '@/shared/api';
import {useDevice} from '@/shared/device';
import {useFleetClock} from '@/shared/lib';

export function useSharePdf({id, kind, createdAt}: IssuedDocument) {
  const device = useDevice();
  const showToast = useToast();
  const {wallTime} = useFleetClock();

  const mutation = useOnlineAction(
    async api => {
      const content = await api.download(routes.getDocumentPdf, {params: {id}});
      const name = documentFileName(kind, wallTime(createdAt).date);
      await device.share({name, type: 'application/pdf', content});
    },
    {action: 'Making the PDF', onError: error => showToast(messageOf(error), {tone: 'danger'})},
  );
  return {sharePdf: () => mutation.mutate(), isSharing: mutation.isPending};
}
