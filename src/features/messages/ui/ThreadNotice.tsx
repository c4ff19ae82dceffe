import {isOnlooker, type Role, type Thread, type ThreadKind} from '@vanside/contract';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {tints} from '@/components/ui/theme';
import {useMe} from '@/shared/auth';

const NOTICES = {
  driverInactive: {
    icon: UserX,
    tone: 'caution',
    text: "They no longer drive here, and can't read this.",
  },
  hrInDispatch: {
    icon: Eye,
    tone: 'neutral',
    text: "This is Dispatch's thread. It stays unread for them.",
  },
  noHrStaff: {
    icon: Lock,
    tone: 'caution',
    text: "Your fleet has no HR person yet. What you write waits for one, and dispatchers can't read it.",
  },
  privateForDriver: {
    icon: Lock,
    tone: 'info',
    text: "Only you and HR can read this. Dispatchers can't.",
  },
  privateForHr: {icon: Lock, tone: 'info', text: 'Only this driver and HR can read this.'},
} as const;

function selectNotice(role: Role, kind: ThreadKind, thread?: Thread) {
  if (thread && !thread.driverActive) return NOTICES.driverInactive;
  if (isOnlooker(role, kind)) return NOTICES.hrInDispatch;
  if (kind === 'Dispatch') return undefined;
  if (thread && !thread.staffed) return NOTICES.noHrStaff;
  return role === 'Driver' ? NOTICES.privateForDriver : NOTICES.privateForHr;
}

/** States who can read the thread. Renders nothing for an ordinary Dispatch thread. */
export function ThreadNotice({kind, thread}: {kind: ThreadKind; thread?: Thread}) {
  const notice = selectNotice(useMe().role, kind, thread);
  if (!notice) return null;
  return (
    <View className={`flex-row items-center gap-2 px-5 py-2 ${tints[notice.tone]}`}>
      <Icon as={notice.icon} size={16} tone={notice.tone} />
      <Text variant="small" tone={notice.tone} className="flex-1">
        {notice.text}
      </Text>
    </View>
  );
}
