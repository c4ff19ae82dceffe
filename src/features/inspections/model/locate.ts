import type {Device, Position} from '@/shared/device';

// Leaves time to store the report within five seconds of the tap.
const LOCATE_MS = 4_500;

/** Null without the permission, or without a fix in time: the report goes either way. */
export async function locateIfAllowed(
  device: Pick<Device, 'permissions' | 'locate'>,
): Promise<Position | null> {
  try {
    const isAllowed = (await device.permissions.check('location')) === 'granted';
    return isAllowed ? await device.locate(LOCATE_MS) : null;
  } catch {
    return null;
  }
}
