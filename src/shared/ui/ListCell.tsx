import {useLayoutEffect, useRef, type Ref} from 'react';
import {View, type LayoutChangeEvent, type ViewProps} from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/**
 * A FlashList cell that drops onLayout events for an `index` that it no longer renders. FlashList
 * 2.3.3 throws on one when its data has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({index, onLayout, ...viewProps}: ListCellProps) {
  const renderedIndex = useRef<number>(null);
  useLayoutEffect(() => {
    renderedIndex.current = index;
    return () => {
      renderedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent) {
    if (renderedIndex.current === index) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
