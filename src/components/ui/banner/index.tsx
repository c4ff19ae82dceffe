import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {useVoiceOverAnnouncement} from '../announcement';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';
import {tints, type Tone} from '../theme';

const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  action: Info,
  info: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = toneIcons[tone],
  action,
}: BannerProps) {
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-control px-3.5 pt-3 ${action ? '' : 'pb-3'} ${tints[tone]}`}>
      <Icon as={icon} size={20} tone={tone} />
      <View className="flex-1">
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" tone={tone}>
          {message}
        </Text>
        {action && (
          <Pressable onPress={action.onPress} className="-mt-1.5 min-h-12 justify-center">
            <Text variant="label" weight="bold" tone={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
