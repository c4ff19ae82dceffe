import {View} from 'react-native';
import {Pressable} from '../pressable';
import {Text} from '../text';

interface SectionTitleProps {
  title: string;
  action?: {label: string; onPress: () => void};
}

export function SectionTitle({title, action}: SectionTitleProps) {
  return (
    <View className={`flex-row items-center gap-3 ${action ? '-mb-3 -mt-2' : 'mt-1'}`}>
      <Text role="heading" aria-level={2} variant="overline" className="flex-1">
        {title}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} className="min-h-12 min-w-12 items-end justify-center">
          <Text variant="label" tone="action">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
