import {useMe} from '@/shared/auth';
import type {ScreenParams} from '@/shared/navigation';
import {FleetDocuments} from './list/FleetDocuments';
import {OwnDocuments} from './list/OwnDocuments';

export function DocumentListScreen({driverId}: ScreenParams['DocumentList']) {
  return useMe().role === 'Driver' ? <OwnDocuments /> : <FleetDocuments driverId={driverId} />;
}
