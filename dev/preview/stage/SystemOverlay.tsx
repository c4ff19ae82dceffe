import {SECOND_MS, type PushMessage} from '@vanside/contract';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {watch, type PhoneSystem} from '../phone/system';
import {NotificationButton} from './NotificationButton';

const BANNER_MS = 5 * SECOND_MS;

/** What the operating system draws over an app: the status bar and notification banners. */
export function SystemOverlay({system, children}: {system: PhoneSystem; children?: ReactNode}) {
  const Signal = useStore(system, state => state.airplane) ? Plane : Wifi;
  const [banner, setBanner] = useState<PushMessage>();

  useEffect(
    () =>
      watch(system, 'notifications', (tray, before) =>
        setBanner(tray.length > before.length ? tray[0] : undefined),
      ),
    [system],
  );
  useEffect(() => {
    const timer = setTimeout(() => setBanner(undefined), BANNER_MS);
    return () => clearTimeout(timer);
  }, [banner]);
  useEffect(
    () => watch(system, 'openedLinks', ([url]) => window.open(url, '_blank', 'noopener')),
    [system],
  );

  return (
    <div className="system-overlay">
      <div className="status-bar">
        {children}
        <Signal size={15} color="#fff" aria-hidden />
        <BatteryFull size={19} color="#fff" aria-hidden />
      </div>
      {banner && (
        <div key={banner.id} className="banner" role="status">
          <NotificationButton system={system} message={banner} />
          <button aria-label="Dismiss notification" onClick={() => setBanner(undefined)}>
            <X size={18} color="#55666f" aria-hidden />
          </button>
        </div>
      )}
    </div>
  );
}
