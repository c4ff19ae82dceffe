import {useIsFocused, type ParamListBase, type RouteProp} from '@react-navigation/native';
import {memo, type ComponentType, type ReactNode} from 'react';
import {ShownContext} from '@/shared/navigation';

function WhileFocused({children}: {children: ReactNode}) {
  return <ShownContext value={useIsFocused()}>{children}</ShownContext>;
}

/** Hands a component its params as props, and tells its reads whether they are on screen. */
export function asScreen(component: (props: never) => ReactNode) {
  // `useNavigate` has checked the params against this component's props.
  const Content = memo(component as ComponentType);
  return function RoutedScreen({route}: {route: RouteProp<ParamListBase>}) {
    return (
      <WhileFocused>
        <Content {...route.params} />
      </WhileFocused>
    );
  };
}
