import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import {View, type ScrollView, type ViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const SPACE_ABOVE = 64;

interface Area {
  scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  content: RefObject<View | null>;
}

const AreaContext = createContext<Area | null>(null);

/** The only child of a scroll view, against which the anchors inside it are measured. */
export function ScrollContent({scroller, ...props}: Pick<Area, 'scroller'> & ViewProps) {
  const content = useRef<View>(null);
  const area = useMemo(() => ({scroller, content}), [scroller]);
  return (
    <AreaContext value={area}>
      <View ref={content} collapsable={false} {...props} />
    </AreaContext>
  );
}

export interface ScrollAnchorHandle {
  /** Scrolls the anchor into view. Named for what react-hook-form calls on the first error. */
  focus: () => void;
}

export function ScrollAnchor({ref, ...props}: ViewProps & {ref?: Ref<ScrollAnchorHandle>}) {
  const area = useContext(AreaContext);
  const view = useRef<View>(null);
  const animated = !useReducedMotion();

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (!area?.content.current) return;
        view.current?.measureLayout(area.content.current, (_left, top) =>
          area.scroller.current?.scrollTo({y: Math.max(0, top - SPACE_ABOVE), animated}),
        );
      },
    }),
    [area, animated],
  );

  return <View ref={view} collapsable={false} {...props} />;
}
