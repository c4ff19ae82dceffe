import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {useCallback} from 'react';
import {useDevice} from '@/shared/device';

/** "(206) 555-0142" for a North American number, and "+44 7700 900123" for any other. */
export function phoneInWords(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.format(parsed.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}

/** Opens the dialler on a number. */
export function useCall(): (phone: string) => void {
  const device = useDevice();
  return useCallback(phone => void device.openLink(`tel:${phone}`).catch(() => {}), [device]);
}
