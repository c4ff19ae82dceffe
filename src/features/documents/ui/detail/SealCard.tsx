import {sealVerdict} from '@vanside/contract';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {formatSeal} from '../../model/formatSeal';

function SealIcon({sealMatches}: {sealMatches: boolean | null}) {
  if (sealMatches) return <IconTile icon={ShieldCheck} tone="good" />;
  return <IconTile icon={ShieldAlert} tone={sealMatches === null ? 'caution' : 'danger'} />;
}

export function SealCard({seal, sealMatches}: {seal: string; sealMatches: boolean | null}) {
  const {title, detail} = sealVerdict(sealMatches);
  return (
    <Card>
      <ListRow leading={<SealIcon sealMatches={sealMatches} />} title={title} subtitle={detail} />
      <Text variant="caption" selectable>
        SHA-256 {formatSeal(seal)}
      </Text>
    </Card>
  );
}
