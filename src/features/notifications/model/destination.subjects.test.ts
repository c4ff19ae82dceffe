import type {NotificationSubject, Role} from '@vanside/contract';
import type {Destination} from '@/shared/navigation';
import {buildPushMessage} from '../../../../test/notifications';
import {getDestination} from './destination';

test.each<[NotificationSubject, string | null, Role, Destination]>([
  ['assignment', null, 'Driver', ['Home']],
  ['score', '2027-01-03', 'Driver', ['Score', {weekStart: '2027-01-03'}]],
  ['thread', 'id', 'Driver', ['Thread', {threadId: 'id'}]],
  ['document', 'id', 'Driver', ['Document', {id: 'id'}]],
  ['request', 'id', 'HR', ['Request', {id: 'id'}]],
  ['inspection', 'id', 'Dispatcher', ['InspectionReport', {id: 'id'}]],
  ['roster', null, 'Dispatcher', ['Roster']],
  ['safety-event', 'id', 'Driver', ['SafetyEvent', {id: 'id'}]],
  ['safety-event', null, 'Driver', ['Safety']],
  ['safety-event', null, 'Dispatcher', ['Reviews', {panel: 'safety'}]],
])('subject %s with subjectId %s for role %s opens %j', (subject, subjectId, role, expected) => {
  expect(getDestination(buildPushMessage({subject, subjectId}), role)).toEqual(expected);
});
