import type {notify} from '../src/features/notifications';

export type TestNotice = Parameters<typeof notify>[1][number];

export const buildNotice = (
  recipient: {id: string},
  overrides: Partial<TestNotice> = {},
): TestNotice => ({
  personId: recipient.id,
  kind: 'route',
  title: 'New route for today',
  body: 'CX142 at 9:50 AM, DWA7 Kent.',
  subject: 'assignment',
  subjectId: null,
  ...overrides,
});
