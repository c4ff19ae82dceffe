import {routes, type CreatedLinkKey, type LinkKey} from '@vanside/contract';
import {useState} from 'react';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useRead, useWrite} from '@/shared/api';
import {useDevice} from '@/shared/device';
import {useErrorToast} from '@/shared/ui/useErrorToast';

export function useLinkKeys() {
  const device = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useRead(routes.listLinkKeys);
  const [isFormOpen, setFormOpen] = useState(false);
  const [createdKey, setCreatedKey] = useState<CreatedLinkKey>();

  const revokeMutation = useWrite(routes.revokeLinkKey, {
    action: 'Revoking a key',
    onSuccess: () => showToast('Key revoked'),
    onError: useErrorToast(),
  });

  async function revokeKey({id, name}: LinkKey) {
    const isConfirmed = await confirm({
      title: `Revoke ${name}?`,
      message: "Any system that uses this key is cut off at once. This can't be undone.",
      confirmLabel: 'Revoke key',
      danger: true,
    });
    if (isConfirmed) revokeMutation.mutate({params: {id}});
  }

  function copyServerUrl() {
    device.copyText(device.serverUrl);
    showToast('Address copied');
  }

  return {
    query,
    serverUrl: device.serverUrl,
    copyServerUrl,
    revokeKey,
    isFormOpen,
    setFormOpen,
    createdKey,
    showCreatedKey: setCreatedKey,
    hideCreatedKey: () => setCreatedKey(undefined),
  };
}
