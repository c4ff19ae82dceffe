import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import {Icon} from '@/components/ui/icon';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {useToast} from '@/components/ui/toast';
import {useDevice} from '@/shared/device';

export function PayrollSiteRow({url}: {url: string}) {
  const device = useDevice();
  const toast = useToast();
  const openSite = () =>
    device.openLink(url).catch(() => toast("We couldn't open the payroll site.", {tone: 'danger'}));

  return (
    <ListRow
      role="link"
      leading={<IconTile icon={Globe} />}
      title="Payroll site"
      subtitle="Opens in your browser"
      trailing={<Icon as={ExternalLink} size={20} tone="muted" />}
      onPress={openSite}
    />
  );
}
