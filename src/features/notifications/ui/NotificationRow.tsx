import type {NotificationKind, NotificationRecord} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {View} from 'react-native';
import {IconTile} from '@/components/ui/icon-tile';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import type {Tone} from '@/components/ui/theme';
import {useFleetClock} from '@/shared/lib';

const KIND_TILES: Record<NotificationKind, {icon: LucideIcon; tone: Tone}> = {
  route: {icon: Route, tone: 'action'},
  safety: {icon: ShieldAlert, tone: 'caution'},
  hr: {icon: CalendarDays, tone: 'info'},
  message: {icon: MessageCircle, tone: 'action'},
  document: {icon: FilePenLine, tone: 'caution'},
  score: {icon: Gauge, tone: 'info'},
  'bag-order': {icon: ShoppingBag, tone: 'good'},
  inspection: {icon: ClipboardX, tone: 'danger'},
  'call-out': {icon: CalendarOff, tone: 'danger'},
};

interface NotificationRowProps {
  notification: NotificationRecord;
  onPress: () => void;
}

export function NotificationRow({notification, onPress}: NotificationRowProps) {
  const {kind, title, body, createdAt, readAt} = notification;
  const {icon, tone} = KIND_TILES[kind];
  const time = useFleetClock().timeOf(createdAt);
  const isUnread = readAt === null;

  // The negative margin extends the tap area over the card row's padding.
  return (
    <Pressable
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}, ${time}. ${body}`}
      onPress={onPress}
      className="-my-2.5 flex-row items-start gap-3 py-3">
      <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight={isUnread ? 'bold' : 'regular'} className="flex-1">
            {title}
          </Text>
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-action" />}
        </View>
        <Text variant="small" tone={isUnread ? 'ink' : 'muted'}>
          {body}
        </Text>
        <Text variant="caption" className="pt-1">
          {time}
        </Text>
      </View>
    </Pressable>
  );
}
