import {CommonActions, NavigationContainerRefContext, StackActions} from '@react-navigation/native';
import {use, useMemo} from 'react';
import {TABS_SCREEN, type ScreenName, type ScreenParams, type ScreenProps} from './screens';

/** A screen's name, and its params unless it can do without. */
export type Destination = {
  [Name in ScreenName]: object extends ScreenProps<Name>
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** Moves between screens and tabs, from a screen, a sheet or anywhere else in the app. */
export function useNavigate() {
  const root = use(NavigationContainerRefContext);
  if (!root) throw new Error('This must be mounted inside the navigation container.');

  return useMemo(() => {
    const isOnStack = (name: string) => root.getRootState()?.routeNames.includes(name);

    /** Goes back to the screen if it is already open with these params, so a double tap acts once. */
    function open(...[name, params]: Destination) {
      root?.dispatch(
        isOnStack(name)
          ? CommonActions.navigate(name, params, {pop: true})
          : CommonActions.navigate(TABS_SCREEN, {screen: name, params}, {pop: true}),
      );
    }

    return {
      open,
      /** Opens a screen in place of the one on top. */
      replace(...destination: Destination) {
        const [name, params] = destination;
        if (isOnStack(name)) root.dispatch(StackActions.replace(name, params));
        else open(...destination);
      },
      back() {
        if (root.getRootState()?.index) root.goBack();
      },
    };
  }, [root]);
}
