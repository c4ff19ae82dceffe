import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardSafeView} from '@/components/ui/keyboard-safe-view';
import {ScrollContent} from '@/components/ui/scroll-anchor';
import {OfflineStrip} from './OfflineStrip';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {usePullToRefresh} from './usePullToRefresh';

interface ScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  /** False hands the whole body, with no margins, to a child that scrolls itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Pinned under the header, from edge to edge. */
  top?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
}

function useNavigatorPosition() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return {isTab: state?.type === 'tab', goBack: isPushed ? navigation?.goBack : undefined};
}

export function Screen({
  scroll = true,
  onRefresh,
  top,
  footer,
  fab,
  children,
  ...header
}: ScreenProps) {
  const {isTab, goBack} = useNavigatorPosition();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const scroller = useRef<ScrollView>(null);
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-page">
      <KeyboardSafeView bottomInset={bottomInset}>
        <ScreenHeader {...header} onBack={goBack} />
        <OfflineStrip />
        {top}
        <View className="flex-1">
          {scroll ? (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow">
              <ScrollContent
                scroller={scroller}
                className={`grow gap-3 px-5 pt-4 ${fab ? 'pb-24' : 'pb-5'}`}>
                {children}
              </ScrollContent>
            </ScrollView>
          ) : (
            children
          )}
          {!!fab && <View className="absolute bottom-5 right-5">{fab}</View>}
        </View>
        {!!footer && <View className="gap-3 border-t border-line bg-card px-5 py-3">{footer}</View>}
        <View className={footer ? 'bg-card' : 'bg-page'} style={{height: bottomInset}} />
      </KeyboardSafeView>
    </View>
  );
}
