import type {ChangeAction, ChangedField, LoggedChange} from '@vanside/contract';

const FIELD_NAMES: Record<ChangedField, string> = {
  name: 'Name',
  phone: 'Phone number',
  role: 'Role',
  externalId: 'Outside ID',
  payrollId: 'Payroll ID',
  dispatchPhone: 'Dispatch phone',
  textUnseenRoutes: 'Texting unseen routes',
  leadMinutes: 'Lead time',
  payrollUrl: 'Payroll site',
  payrollCompanyCode: 'Company code',
  payrollLeaveCode: 'Leave code',
  payrollLeaveHours: 'Hours in a leave day',
  cameraIntegration: 'In-cab cameras',
  bagTypes: 'Bag types',
  webhooks: 'Webhooks',
};

const HEADLINES: Record<ChangeAction, (subject: string) => string> = {
  'person.added': name => `Added ${name}`,
  'person.changed': name => `Edited ${name}`,
  'person.deactivated': name => `Deactivated ${name}`,
  'person.reactivated': name => `Reactivated ${name}`,
  'person.unlocked': name => `Cleared ${name}'s sign-in lock`,
  'person.released': name => `Released ${name}'s number`,
  'person.deleted': () => 'Deleted an account',
  'key.created': name => `Created the key ${name}`,
  'key.revoked': name => `Revoked the key ${name}`,
  'fleet.changed': () => 'Changed fleet settings',
};

function actorOf({action, actorKind, actorName}: LoggedChange): string {
  if (action === 'person.released') return 'Automatic';
  if (!actorName) return 'Vanside operator';
  return actorKind === 'key' ? `${actorName} (key)` : actorName;
}

export function logEntryInWords(change: LoggedChange) {
  const {action, subjectName, fields, role} = change;
  const changed = fields.map(field =>
    field === 'role' && role ? `Role is now ${role}` : FIELD_NAMES[field],
  );
  return {
    headline: HEADLINES[action](subjectName ?? ''),
    detail: action === 'person.added' ? role : changed.join(' · '),
    actor: actorOf(change),
  };
}
