import {formatNumber} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import {useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref} from 'react';
import {Keyboard, TextInput, View, type TextInputProps} from 'react-native';
import {Field, fieldBoxStyle, type FieldProps} from '../field';
import {Icon} from '../icon';
import type {ScrollAnchorHandle} from '../scroll-anchor';
import {useMaxFontSizeMultiplier, usePalette, useTheme, useTypeSize} from '../theme';

const VERTICAL_PADDING = 12;

export interface InputProps extends Omit<FieldProps, 'anchorRef'>, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Draws the error border when an enclosing `Field` displays the message. */
  invalid?: boolean;
  /** Shows the length against this limit. Longer text is kept, for validation to refuse. */
  counter?: number;
  /** The height of a multiline input. */
  lines?: number;
  /** `focus()` puts the cursor in the input and scrolls its label and error into view. */
  ref?: Ref<ScrollAnchorHandle>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  trailing,
  invalid = !!error,
  counter,
  lines = 4,
  ref,
  ...props
}: InputProps) {
  const palette = usePalette();
  const {scheme} = useTheme();
  const {fontSize, lineHeight} = useTypeSize('body');
  const maxFontSizeMultiplier = useMaxFontSizeMultiplier('body');
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const anchor = useRef<ScrollAnchorHandle>(null);

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        input.current?.focus();
        anchor.current?.focus();
      },
    }),
    [],
  );

  useEffect(() => {
    if (!focused) return;
    const listener = Keyboard.addListener('keyboardDidShow', () => anchor.current?.focus());
    return () => listener.remove();
  }, [focused]);

  const readOnly = props.editable === false;
  const length = formatNumber(props.value?.length ?? 0);
  return (
    <Field
      {...{label, hideLabel, hint, error, className}}
      anchorRef={anchor}
      counter={counter ? `${length} / ${formatNumber(counter)}` : undefined}>
      <View className={fieldBoxStyle({focused, invalid, readOnly, class: icon && 'pl-3.5'})}>
        {icon && <Icon as={icon} size={20} tone="muted" />}
        <TextInput
          ref={input}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          cursorColor={palette.action}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          {...props}
          onFocus={event => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          className={`min-w-0 flex-1 self-stretch web:outline-none ${icon ? 'px-0' : 'px-3.5'}`}
          style={[
            {
              fontSize,
              color: readOnly ? palette.muted : palette.ink,
              paddingVertical: VERTICAL_PADDING,
            },
            props.multiline && {
              lineHeight,
              height: lines * lineHeight + 2 * VERTICAL_PADDING,
              textAlignVertical: 'top',
            },
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}
