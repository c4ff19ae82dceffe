import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useMemo} from 'react';
import {View} from 'react-native';
import {CountBubble} from '@/components/ui/count-bubble';
import {Icon} from '@/components/ui/icon';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {ThemeContext, useTheme} from '@/components/ui/theme';
import type {RoleTab} from './layouts';

// Any larger, and five labels no longer fit across the narrowest phone.
const LARGEST_TEXT_SCALE = 1.1;

const useNoCount = () => 0;

interface TabButtonProps {
  tab: RoleTab;
  selected: boolean;
  onPress: () => void;
}

function TabButton({tab, selected, onPress}: TabButtonProps) {
  const {name, icon, useCount = useNoCount} = tab;
  const count = useCount() ?? 0;
  const tone = selected ? 'action' : 'muted';

  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${name}, ${count} waiting` : name}
      onPress={onPress}
      className="min-h-[60px] min-w-[18%] shrink grow items-center justify-center gap-0.5">
      <View>
        <Icon as={icon} size={24} tone={tone} />
        <View className="absolute -top-1.5 left-3.5 w-12 items-start">
          <CountBubble count={count} />
        </View>
      </View>
      <Text
        variant="caption"
        tone={tone}
        weight={selected ? 'medium' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({tabs, state, navigation, insets}: BottomTabBarProps & {tabs: RoleTab[]}) {
  const appTheme = useTheme();
  const theme = useMemo(
    () => ({...appTheme, appTextScale: Math.min(appTheme.appTextScale, LARGEST_TEXT_SCALE)}),
    [appTheme],
  );

  return (
    <ThemeContext value={theme}>
      <View
        role="tablist"
        className="flex-row border-t border-line bg-card px-1"
        style={{paddingBottom: insets.bottom}}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={index === state.index}
            onPress={() => navigation.navigate(tab.name, undefined, {merge: true})}
          />
        ))}
      </View>
    </ThemeContext>
  );
}
