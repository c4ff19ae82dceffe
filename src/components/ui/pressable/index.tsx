import {Pressable as NativePressable, type PressableProps} from 'react-native';

/** The base of everything tappable: a button unless given another role, dimmed while pressed. */
export function Pressable({className = '', ...props}: PressableProps) {
  return <NativePressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
