import type {LinkKey} from '@vanside/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {Card, Divider} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {useFleetClock} from '@/shared/lib';
import {SCOPE_LABELS} from '../model/scopeLabels';

export function LinkKeyCard({linkKey, onRevoke}: {linkKey: LinkKey; onRevoke: () => void}) {
  const clock = useFleetClock();
  const {name, keySuffix, scopes, lastUsedAt} = linkKey;

  return (
    <Card aria-label={name}>
      <ListRow
        leading={<IconTile icon={KeyRound} />}
        title={name}
        subtitle={`Ends in ${keySuffix}`}
      />
      <View className="flex-row flex-wrap gap-2">
        {scopes.map(scope => (
          <Badge key={scope} label={SCOPE_LABELS[scope]} />
        ))}
      </View>
      <Divider />
      <View className="flex-row items-center gap-3">
        <Fact
          className="flex-1"
          label="Last used"
          value={lastUsedAt ? clock.dayAndTimeOf(lastUsedAt) : 'Not yet'}
        />
        <Button
          className="px-5"
          variant="outline"
          tone="danger"
          size="medium"
          label="Revoke"
          aria-label={`Revoke ${name}`}
          onPress={onRevoke}
        />
      </View>
    </Card>
  );
}
