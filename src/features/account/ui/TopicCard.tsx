import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {Text} from '@/components/ui/text';
import type {Tone} from '@/components/ui/theme';

interface TopicCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

export function TopicCard({icon, tone, title, text}: TopicCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="reading">{text}</Text>
    </Card>
  );
}
