import {useIsFocused, type ParamListBase, type RouteProp} from '@react-navigation/native';
import {memo, useDeferredValue, type ComponentType, type ReactNode} from 'react';
import {ShownContext} from '@/shared/navigation';

function WhileFocused({children}: {children: ReactNode}) {
  // Deferred, so that a tab switch is painted before both screens render again.
  const isFocused = useDeferredValue(useIsFocused());
  return <ShownContext value={isFocused}>{children}</ShownContext>;
}

/** Passes `route.params` to `component` as props, and provides its focus state to its queries. */
export function asScreen(component: (props: never) => ReactNode) {
  // `useNavigate` has checked the params against this component's props.
  const Component = component as ComponentType;
  // In React 19.2, `useEffectEvent` keeps its first closure in a component passed directly to `memo`.
  const Content = memo(function MemoizedContent(props: object) {
    return <Component {...props} />;
  });
  return function RoutedScreen({route}: {route: RouteProp<ParamListBase>}) {
    return (
      <WhileFocused>
        <Content {...route.params} />
      </WhileFocused>
    );
  };
}
