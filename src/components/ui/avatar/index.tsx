import {View} from 'react-native';
import {Text} from '../text';
import {tints, type Tone} from '../theme';

const nameTones: Tone[] = ['action', 'info', 'good', 'caution', 'danger'];

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The same name always gets the same colour. */
function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return nameTones[sum % nameTones.length] ?? 'action';
}

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function Avatar({name, tone = toneOf(name), size = 'medium'}: AvatarProps) {
  const box = size === 'large' ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <View aria-hidden className={`items-center justify-center rounded-full ${box} ${tints[tone]}`}>
      <Text variant={size === 'large' ? 'title' : 'strong'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
