import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '@/shared/device';
import {useOpenNotification} from './useOpenNotification';

/** Handles taps in the system tray, including the one that launched the app. */
export function useAlertTaps() {
  const {notifier} = useDevice();
  const openNotification = useEffectEvent(useOpenNotification());
  useEffect(() => notifier.onOpen(message => openNotification(message)), [notifier]);
}
