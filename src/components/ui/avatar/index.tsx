import {View} from 'react-native';
import {Text} from '../text';
import {tints, type Tone} from '../theme';

const nameTones: Tone[] = ['action', 'info', 'good', 'caution', 'danger'];

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The same name always gets the same colour. */
function getNameTone(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return nameTones[sum % nameTones.length] ?? 'action';
}

interface AvatarProps {
  name: string;
  size?: 'medium' | 'large';
}

export function Avatar({name, size = 'medium'}: AvatarProps) {
  const tone = getNameTone(name);
  const box = size === 'large' ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <View aria-hidden className={`items-center justify-center rounded-full ${box} ${tints[tone]}`}>
      <Text variant={size === 'large' ? 'title' : 'strong'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
