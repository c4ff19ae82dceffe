import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import {MINUTE_MS} from '@vanside/contract';
import type {Position} from '@/shared/device';
import {withDeadline} from './deadline';

export async function locate(timeoutMs: number): Promise<Position> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  const fix = new Promise<GeolocationResponse>((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, ({message}) => reject(new Error(message)), {
      // High accuracy fails outright when Android grants only an approximate location.
      enableHighAccuracy: false,
      timeout: timeoutMs,
      maximumAge: MINUTE_MS,
    });
  });
  const {latitude, longitude, accuracy} = (await withDeadline(timeoutMs, fix)).coords;
  return {latitude, longitude, accuracy};
}
