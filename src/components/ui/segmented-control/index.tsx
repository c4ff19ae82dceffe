import {View} from 'react-native';
import type {ChoiceProps} from '../chip';
import {Pressable} from '../pressable';
import {Text} from '../text';

export function SegmentedControl<Value>({label, options, value, onChange}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-line">
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 shrink grow flex-row items-center justify-center gap-1.5 rounded-control px-2 py-1 ${selected ? 'bg-action' : ''}`}>
            <Text
              variant="label"
              tone={selected ? 'onAction' : 'ink'}
              className="shrink text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
