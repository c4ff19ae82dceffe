import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/icon-button';
import {Text} from '@/components/ui/text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({title, subtitle, actions, onBack}: ScreenHeaderProps) {
  const {top} = useSafeAreaInsets();
  return (
    <View className="bg-brand" style={{paddingTop: Math.max(top, 12)}}>
      <View
        className={`min-h-[62px] flex-row items-center pb-2.5 pr-2 ${onBack ? 'pl-2.5' : 'pl-5'}`}>
        {onBack && (
          <IconButton variant="header" icon={ChevronLeft} label="Back" onPress={() => onBack()} />
        )}
        <View className="flex-1 pb-0.5 pr-2">
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            weight="medium"
            tone="onBrand"
            numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="onBrandMuted" numberOfLines={2} className="mb-1">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
