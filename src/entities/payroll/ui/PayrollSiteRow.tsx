import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import {Icon} from '@/components/ui/icon';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {useOpenLink} from '@/shared/lib';

export function PayrollSiteRow({url}: {url: string}) {
  const openLink = useOpenLink();

  return (
    <ListRow
      role="link"
      leading={<IconTile icon={Globe} />}
      title="Payroll site"
      subtitle="Opens in your browser"
      trailing={<Icon as={ExternalLink} size={20} tone="muted" />}
      onPress={() => openLink(url)}
    />
  );
}
