import type {Thread} from '@vanside/contract';
import ImageIcon from 'lucide-react-native/icons/image';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CountBubble} from '@/components/ui/count-bubble';
import {Icon} from '@/components/ui/icon';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import type {ThreadAddress} from '@/entities/message';
import {useThreadPreview} from '../model/useThreadPreview';

interface ThreadRowProps {
  address: ThreadAddress;
  thread?: Thread;
  title: string;
  subtitle?: string;
  /** Replaces the preview of an empty thread. */
  placeholder?: string;
  previewLineCount?: number;
  leading: ReactNode;
  action?: ReactNode;
  onPress: () => void;
}

export function ThreadRow({
  address,
  thread,
  title,
  subtitle,
  placeholder,
  previewLineCount = 2,
  leading,
  action,
  onPress,
}: ThreadRowProps) {
  const {text: preview = placeholder, time, hasPhoto} = useThreadPreview(address, thread);
  const unreadCount = thread?.unreadCount ?? 0;

  return (
    <View className="-my-2.5 flex-row items-center">
      <Pressable
        aria-label={[title, subtitle, unreadCount && `${unreadCount} unread`, preview, time]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5">
        {leading}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="strong" weight={unreadCount ? 'bold' : 'medium'} className="shrink">
              {title}
            </Text>
            {!!time && <Text variant="caption">{time}</Text>}
          </View>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
          {!!preview && (
            <View className="flex-row items-center gap-1.5">
              {hasPhoto && <Icon as={ImageIcon} size={16} tone="muted" />}
              <Text
                variant="small"
                tone={unreadCount ? 'ink' : 'muted'}
                numberOfLines={previewLineCount}
                className="flex-1">
                {preview}
              </Text>
              <CountBubble count={unreadCount} />
            </View>
          )}
        </View>
      </Pressable>
      {action}
    </View>
  );
}
