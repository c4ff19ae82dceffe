import type {PushMessage} from '@vanside/contract';
import {testMe} from './sessions';

export const buildPushMessage = (overrides: Partial<PushMessage> = {}): PushMessage => ({
  id: 'notification-1',
  personId: testMe().id,
  kind: 'route',
  title: 'New route for today',
  body: 'CX142 at 9:50 AM, DWA7 Kent.',
  subject: 'assignment',
  subjectId: null,
  createdAt: new Date().toISOString(),
  ...overrides,
});
