import {routes, type ChangeAction, type LoggedChange} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import type {Tone} from '@/components/ui/theme';
import {usePages} from '@/shared/api';
import {useFleetClock} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {logEntryInWords} from '../model/words';

const TILES: Record<ChangeAction, {icon: LucideIcon; tone?: Tone}> = {
  'person.added': {icon: UserRoundPlus, tone: 'good'},
  'person.changed': {icon: Pencil},
  'person.deactivated': {icon: UserRoundX, tone: 'danger'},
  'person.reactivated': {icon: UserRoundCheck, tone: 'good'},
  'person.unlocked': {icon: LockOpen, tone: 'caution'},
  'person.released': {icon: PhoneOff, tone: 'neutral'},
  'person.deleted': {icon: UserRoundX, tone: 'danger'},
  'key.created': {icon: KeyRound, tone: 'info'},
  'key.revoked': {icon: KeyRound, tone: 'danger'},
  'fleet.changed': {icon: Settings},
};

function ChangeRow({change}: {change: LoggedChange}) {
  const clock = useFleetClock();
  const {headline, detail, actor} = logEntryInWords(change);
  return (
    <ListRow leading={<IconTile {...TILES[change.action]} />} title={headline} subtitle={detail}>
      <Text variant="caption" className="pt-0.5">
        {actor} · {clock.timeOf(change.createdAt)}
      </Text>
    </ListRow>
  );
}

export function ChangeLogScreen({personId}: ScreenParams['ChangeLog']) {
  const clock = useFleetClock();
  const changes = usePages(routes.listChanges, {query: {personId}});
  const about = personId ? changes.items[0]?.subjectName : 'People, keys and fleet settings';

  return (
    <Screen title="Change log" subtitle={about ?? undefined} scroll={false}>
      <PagedList
        query={changes}
        keyOf={change => change.id}
        sectionOf={change => clock.dayOf(change.createdAt, 'dddd, MMM D')}
        renderItem={change => <ChangeRow change={change} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title="No changes yet"
            message="Each change will be listed here, with who made it and when."
          />
        }
      />
    </Screen>
  );
}
