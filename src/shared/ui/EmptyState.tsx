import type {LucideIcon} from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Text} from '@/components/ui/text';
import {RoadSignArt, type SignTone} from './RoadSignArt';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: SignTone;
  action?: {label: string; onPress: () => unknown};
}

export function EmptyState({
  title,
  message,
  icon = Inbox,
  tone = 'action',
  action,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-2 py-6">
      <RoadSignArt icon={icon} tone={tone} />
      <View className="w-full max-w-[300px] gap-1">
        <Text variant="button" tone="ink" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text variant="small" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button size="medium" className="px-6" {...action} />}
    </View>
  );
}
