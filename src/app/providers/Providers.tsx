import {useEffect, useState, type ReactNode} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {KitProvider, OverlayHost} from '@/components/ui/kit-provider';
import {AuthContext, createPreferences, PreferencesContext} from '@/shared/auth';
import {DeviceContext, type Device} from '@/shared/device';
import {useOnForeground} from '@/shared/lib';
import {sharedAuthOf} from '../sharedAuth';
import {CrashBoundary} from './CrashBoundary';
import {SessionGate} from './SessionGate';
import {ThemedNavigation} from './ThemedNavigation';

function useRunningAuth(device: Device) {
  const {auth, hold, release} = sharedAuthOf(device);
  useEffect(() => {
    void hold();
    const unsubscribe = device.connectivity.subscribe(() => void auth.resume());
    return () => {
      unsubscribe();
      void release();
    };
  }, [device, auth, hold, release]);
  useOnForeground(() => void auth.resume());
  return auth;
}

export function Providers({device, children}: {device: Device; children: ReactNode}) {
  const [preferences] = useState(() => createPreferences(device.storage));
  const {appearance, textScale} = useStore(preferences);
  const auth = useRunningAuth(device);

  return (
    <DeviceContext value={device}>
      <PreferencesContext value={preferences}>
        <AuthContext value={auth}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KitProvider appearance={appearance} textScale={textScale}>
              <CrashBoundary>
                <SessionGate>
                  <ThemedNavigation>
                    <OverlayHost>{children}</OverlayHost>
                  </ThemedNavigation>
                </SessionGate>
              </CrashBoundary>
            </KitProvider>
          </SafeAreaProvider>
        </AuthContext>
      </PreferencesContext>
    </DeviceContext>
  );
}
