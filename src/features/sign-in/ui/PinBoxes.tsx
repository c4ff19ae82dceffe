import {PIN_LENGTH} from '@vanside/contract';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Field, fieldBoxStyle} from '@/components/ui/field';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';

const LABEL = `${PIN_LENGTH}-digit code`;

interface PinBoxesProps {
  pin: string;
  error?: string;
  onChange: (text: string) => void;
}

/** One unseen input lies over the boxes, so that paste and SMS autofill work as in any field. */
export function PinBoxes({pin, error, onChange}: PinBoxesProps) {
  const {scheme} = useTheme();
  const [isFocused, setFocused] = useState(false);

  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: PIN_LENGTH}, (_, place) => (
            <View
              key={place}
              className={fieldBoxStyle({
                focused: isFocused && place === pin.length,
                invalid: !!error,
                class: 'min-h-14 flex-1 justify-center',
              })}>
              <Text variant="figure">{pin[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={LABEL}
          accessibilityHint={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={pin}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </Field>
  );
}

// iOS sends no touches to a view that is wholly transparent.
const styles = StyleSheet.create({unseen: {opacity: 0.02, color: 'transparent'}});
