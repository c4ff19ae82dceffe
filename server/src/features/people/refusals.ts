import {editLocks, type Person, type StaffEditor} from '@vanside/contract';
import {Refusal, conflict} from '../../platform/errors';

const onField = (field: string, message: string) => ({fields: {[field]: message}});

const notAllowed = (field: string, message: string) =>
  new Refusal(403, 'forbidden', message, onField(field, message));

export const phoneInUse = (message = 'That number is already in use.') =>
  conflict('phone_in_use', message, onField('phone', message));

export function externalIdInUse() {
  const message = 'Someone else on your roster has that outside ID.';
  return conflict('external_id_in_use', message, onField('externalId', message));
}

/** `before` is absent for someone who is being added. */
export function staffRefusal(editor: StaffEditor, before: Person | undefined, after: Person) {
  const locks = editLocks(editor, before);
  for (const field of ['role', 'active', 'phone'] as const) {
    const reason = locks[field];
    if (reason && before?.[field] !== after[field]) return notAllowed(field, reason);
  }
  const becomesHR = after.role === 'HR' && before?.role !== 'HR';
  return becomesHR && locks.makeHR ? notAllowed('role', locks.makeHR) : undefined;
}

/** What a file or a link key leaves for staff to settle by hand. */
export function feedRefusal(
  before: Person | undefined,
  after: Person,
  wasDeleted: (person: Person) => boolean,
) {
  if (!before && wasDeleted(after)) {
    return notAllowed(
      'phone',
      'This person deleted their account. Only adding them by hand brings them back.',
    );
  }
  if (before?.active === false && after.active) {
    return notAllowed('active', 'This person is inactive. Reactivate them on their page first.');
  }
  if (before?.authSub && before.phone !== after.phone) {
    return notAllowed(
      'phone',
      'This person signs in with another number. Change it on their page.',
    );
  }
  return undefined;
}

export function linkKeyRefusal(before: Person | undefined, after: Person) {
  const touchesStaff = [before ?? after, after].some(({role}) => role !== 'Driver');
  return touchesStaff
    ? notAllowed('role', 'A link key can add or change only drivers.')
    : undefined;
}
