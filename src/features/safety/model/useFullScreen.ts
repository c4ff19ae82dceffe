import {useNavigation, usePreventRemove, type ParamListBase} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';

/** Rotates the current screen to landscape while full screen is on. Going back turns it off. */
export function useFullScreen(isAvailable: boolean) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const [isRequested, setIsRequested] = useState(false);
  const isFullScreen = isRequested && isAvailable;

  usePreventRemove(isFullScreen, () => setIsRequested(false));
  useEffect(() => {
    navigation.setOptions({
      orientation: isFullScreen ? 'landscape' : 'portrait_up',
      navigationBarHidden: isFullScreen,
      autoHideHomeIndicator: isFullScreen,
    });
  }, [navigation, isFullScreen]);

  return {isFullScreen, toggleFullScreen: () => setIsRequested(!isFullScreen)};
}
