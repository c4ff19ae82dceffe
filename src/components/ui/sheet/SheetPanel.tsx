import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Easing, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardSafeView} from '../keyboard-safe-view';
import {ScrollContent} from '../scroll-anchor';
import {Text} from '../text';
import {Backdrop, Background, Footer, Handle, PinnedContext} from './parts';

export const SLIDE_MS = 220;

const slide = {duration: SLIDE_MS, easing: Easing.out(Easing.cubic)};
const FULL_HEIGHT = ['100%'];
// An unsteady tap or a sideways swipe is not a drag.
const DRAG_SLOP: [number, number] = [-10, 10];

export interface SheetContent {
  title: string;
  description?: string;
  onClose: () => void;
  /** Stays at the bottom, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
  /** False keeps a drag on the content from moving the sheet, as a signature pad needs. */
  dragContent?: boolean;
  /** False holds the content still, as during a pen stroke. */
  scrollEnabled?: boolean;
  /** Takes the full height and leaves scrolling to a list among the children. */
  fill?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  leaving,
  title,
  description,
  onClose,
  footer,
  dragContent = true,
  scrollEnabled = true,
  fill = false,
  children,
}: SheetContent & {leaving: boolean}) {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const sheetIndex = useSharedValue(-1);
  const [footerHeight, setFooterHeight] = useState(0);
  const [timesDraggedAway, setTimesDraggedAway] = useState(0);

  // The owner has the last word: a sheet that was dragged away but kept open comes back.
  useEffect(() => {
    if (leaving) sheet.current?.forceClose();
    else if (timesDraggedAway > 0) sheet.current?.expand();
  }, [leaving, timesDraggedAway]);

  function handleSlidOut() {
    if (leaving) return;
    onClose();
    setTimesDraggedAway(times => times + 1);
  }

  const body = (
    <>
      {!!description && <Text variant="small">{description}</Text>}
      {children}
    </>
  );
  const bottomSpace = Math.max(insets.bottom, 16);
  const pinnedFooter = footer ? (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      className="gap-3 bg-card px-5 pt-3"
      style={{paddingBottom: bottomSpace}}>
      {footer}
    </View>
  ) : null;
  const clearance = {paddingBottom: footer ? footerHeight : bottomSpace};

  return (
    <PinnedContext value={{title, onClose, footer: pinnedFooter}}>
      <Backdrop sheetIndex={sheetIndex} onPress={() => onClose()} />
      <KeyboardSafeView bottomInset={insets.bottom - 12}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={sheetIndex}
          animationConfigs={slide}
          topInset={insets.top + 16}
          snapPoints={fill ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!fill}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          activeOffsetY={DRAG_SLOP}
          enableContentPanningGesture={dragContent}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={footer ? Footer : undefined}
          onClose={handleSlidOut}>
          {fill ? (
            <View className="flex-1 gap-3 px-5" style={clearance}>
              {body}
            </View>
          ) : (
            <BottomSheetScrollView
              ref={scroller}
              scrollEnabled={scrollEnabled}
              bounces={false}
              keyboardShouldPersistTaps="handled">
              <ScrollContent scroller={scroller} className="gap-3 px-5" style={clearance}>
                {body}
              </ScrollContent>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </KeyboardSafeView>
    </PinnedContext>
  );
}
