import {useToast} from '@/components/ui/toast';
import {useDevice} from '@/shared/device';

/** Returns a function that opens `url` in another app, and shows a toast when none handles it. */
export function useOpenLink() {
  const device = useDevice();
  const showToast = useToast();

  return (url: string) => {
    device
      .openLink(url)
      .catch(() => showToast('No app on this phone opens that.', {tone: 'danger'}));
  };
}

/** Returns a function that opens the dialer on the E.164 number `phone`. */
export function useCall() {
  const openLink = useOpenLink();
  return (phone: string) => openLink(`tel:${phone}`);
}
