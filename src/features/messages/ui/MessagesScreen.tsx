import {THREAD_KINDS, type ThreadKind} from '@vanside/contract';
import Headset from 'lucide-react-native/icons/headset';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {useMe} from '@/shared/auth';
import {phoneInWords, useCall} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {useThreads} from '../model/useThreads';
import {ThreadRow} from './ThreadRow';

const ROW_PROPS_BY_KIND = {
  Dispatch: {leading: <IconTile icon={Headset} />, placeholder: 'Routes, vans and rescues'},
  HR: {
    leading: <IconTile icon={Lock} tone="info" />,
    placeholder: 'Pay, leave and private matters',
  },
};

export function MessagesScreen() {
  const {id: driverId, fleet} = useMe();
  const {dispatchPhone} = fleet;
  const threads = useThreads();
  const {open} = useNavigate();
  const callPhone = useCall();

  const findThread = (kind: ThreadKind) => threads.items.find(thread => thread.kind === kind);

  // Notifications address a thread by id. With equal params, a tap reuses the open screen.
  function openThread(kind: ThreadKind) {
    const thread = findThread(kind);
    open('Thread', thread ? {threadId: thread.id} : {driverId, kind});
  }

  return (
    <Screen title="Messages" subtitle={fleet.name} onRefresh={threads.refetch}>
      <Card divided>
        {THREAD_KINDS.map(kind => (
          <ThreadRow
            key={kind}
            title={kind}
            {...ROW_PROPS_BY_KIND[kind]}
            address={{driverId, kind}}
            thread={findThread(kind)}
            onPress={() => openThread(kind)}
          />
        ))}
      </Card>
      {!!dispatchPhone && (
        <Card divided>
          <ListRow
            leading={<IconTile icon={Phone} tone="good" />}
            title="Call dispatch"
            subtitle={phoneInWords(dispatchPhone)}
            chevron
            onPress={() => callPhone(dispatchPhone)}
          />
        </Card>
      )}
      <Text variant="small" className="px-4 pt-1 text-center">
        Park before you read or reply.
      </Text>
    </Screen>
  );
}
