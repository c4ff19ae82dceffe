import type {FlashListRef} from '@shopify/flash-list';
import type {Message} from '@vanside/contract';
import {useLayoutEffect, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useMe} from '@/shared/auth';
import type {TimelineRow} from './timeline';

/** The list autoscrolls while its end is within this fraction of the viewport height. */
const END_THRESHOLD = 0.2;

/** Tracks whether the list is at its end, and counts the messages received since it last was. */
export function useScrollPosition(messages: Message[], hasMatch: boolean) {
  const userId = useMe().id;
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const previousOffset = useRef(Infinity);
  // Undefined while the list is at its end.
  const [lastSeenSeq, setLastSeenSeq] = useState<number>();

  // The list remounts at a search match, and the old list's offset does not apply to the new one.
  useLayoutEffect(() => {
    previousOffset.current = Infinity;
  }, [hasMatch]);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const {contentOffset, contentSize, layoutMeasurement: viewport} = nativeEvent;
    // A list that was just unmounted can emit a last event with no dimensions.
    if (viewport.height === 0) return;
    const distanceToEnd = contentSize.height - contentOffset.y - viewport.height;
    // An autoscroll to a tall message also starts beyond the threshold, but moves down.
    const isScrollingUp = contentOffset.y < previousOffset.current;
    previousOffset.current = contentOffset.y;
    if (distanceToEnd <= END_THRESHOLD * viewport.height) setLastSeenSeq(undefined);
    else if (isScrollingUp) setLastSeenSeq(seq => seq ?? messages.at(-1)?.seq ?? 0);
  }

  function scrollToEnd() {
    setLastSeenSeq(undefined);
    listRef.current?.scrollToEnd({animated: isAnimated});
  }

  const isAtEnd = lastSeenSeq === undefined;
  const newMessages = isAtEnd
    ? []
    : messages.filter(message => message.seq > lastSeenSeq && message.senderId !== userId);

  return {
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      maintainVisibleContentPosition: {
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: END_THRESHOLD,
        animateAutoScrollToBottom: isAnimated,
      },
    },
    isAtEnd,
    newMessageCount: newMessages.length,
    scrollToEnd,
  };
}
