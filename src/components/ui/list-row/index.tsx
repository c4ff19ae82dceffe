import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View, type PressableProps} from 'react-native';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';
import {useTheme, type Color} from '../theme';

// With less room than this for the words, `trailing` drops below them.
const MIN_WORDS_WIDTH = 96;

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  titleTone?: Color;
  subtitle?: string | null;
  subtitleLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** A control of its own at the row's end, outside the row's tap area. */
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleLines,
  leading,
  trailing,
  chevron,
  action,
  children,
  onPress,
  ...props
}: ListRowProps) {
  const {textScale} = useTheme();
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow" style={{flexBasis: MIN_WORDS_WIDTH * textScale}}>
          <Text variant="strong" tone={titleTone}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </View>
      {chevron && <Icon as={ChevronRight} size={20} tone="muted" />}
    </>
  );
  const layout = 'min-h-16 flex-1 flex-row items-center gap-3 py-2.5';

  // The negative margin spreads the tap area over the space that the card leaves round a row.
  return (
    <View className="-my-2.5 flex-row items-center gap-2">
      {onPress ? (
        <Pressable onPress={onPress} className={layout} {...props}>
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action}
    </View>
  );
}
