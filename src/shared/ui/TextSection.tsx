import {View} from 'react-native';
import {Text} from '@/components/ui/text';

/** Selectable, user-written `text` under an overline `title`. */
export function TextSection({title, text}: {title: string; text: string}) {
  return (
    <View className="gap-1">
      <Text variant="overline">{title}</Text>
      <Text variant="reading" selectable>
        {text}
      </Text>
    </View>
  );
}
