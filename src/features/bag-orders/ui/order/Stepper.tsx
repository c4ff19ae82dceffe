import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useEffectEvent, useState} from 'react';
import {TextInput, View} from 'react-native';
import {IconButton} from '@/components/ui/icon-button';
import {usePalette, useTheme, useTypeSize} from '@/components/ui/theme';

const HOLD_MS = 350;
const REPEAT_MS = 90;
// Two digits must fit the input's fixed width at the app's largest text size.
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

interface StepperProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

/** Tap to step, hold to repeat, or tap the number to type it. */
export function Stepper({label, value, max, onChange}: StepperProps) {
  const palette = usePalette();
  const {scheme} = useTheme();
  const {fontSize} = useTypeSize('title');
  const [heldStep, setHeldStep] = useState(0);

  function moveTo(wanted: number) {
    const next = Math.min(Math.max(wanted, 0), max);
    // A button that turns disabled under the thumb may never report its release.
    if (next === 0 || next === max) setHeldStep(0);
    onChange(next);
  }

  const repeat = useEffectEvent(() => moveTo(value + heldStep));
  useEffect(() => {
    if (heldStep === 0) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [heldStep]);

  const stepping = (step: number) => ({
    delayLongPress: HOLD_MS,
    onPress: () => moveTo(value + step),
    onLongPress: () => setHeldStep(step),
    onPressOut: () => setHeldStep(0),
  });

  return (
    <View className="flex-row items-center">
      <IconButton
        variant="tinted"
        icon={Minus}
        label={`Fewer: ${label}`}
        disabled={value === 0}
        {...stepping(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        cursorColor={palette.action}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        value={String(value)}
        onChangeText={text => moveTo(Number(text.replace(/\D/g, '')))}
        className="h-12 w-12 rounded-control p-0"
        style={{fontSize, fontWeight: '700', color: palette.ink, textAlign: 'center'}}
      />
      <IconButton
        variant="tinted"
        icon={Plus}
        label={`More: ${label}`}
        disabled={value === max}
        {...stepping(1)}
      />
    </View>
  );
}
