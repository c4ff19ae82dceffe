import {limits, personRules, textField} from '@vanside/contract';
import {cell, type Columns} from '../imports';

const SURNAME_FIRST = /^([^,]+), ?(?! ?(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;

/** "Chen, Maya" → "Maya Chen". "Sam Bell, Jr." is unchanged. */
const normalizeNameOrder = (name: string) => name.replace(SURNAME_FIRST, '$2 $1');

export const columns = {
  name: {
    label: 'Name',
    names: [
      'Name and ID',
      'Name',
      'Full name',
      'Driver name',
      'Driver',
      'Delivery Associate',
      'Delivery Associate Name',
      'DA Name',
      'Employee name',
      'Employee',
    ],
    rule: personRules.name,
    read: () => normalizeNameOrder,
  },
  firstName: {
    label: 'First name',
    names: ['First', 'Given name', 'Legal first name'],
    rule: textField('The first name', limits.nameChars),
    only: 'file',
  },
  lastName: {
    label: 'Last name',
    names: ['Last', 'Surname', 'Family name', 'Legal last name'],
    rule: textField('The last name', limits.nameChars),
    only: 'file',
  },
  // "Work Phone Number" is not listed: drivers share work phones, and the number is a credential.
  phone: {
    label: 'Personal phone',
    names: [
      'Personal Phone Number',
      'Personal phone',
      'Personal mobile',
      'Mobile',
      'Mobile phone',
      'Mobile number',
      'Cell',
      'Cell phone',
      'Phone number',
      'Phone',
    ],
    rule: personRules.phone,
    read: cell.phone,
  },
  externalId: {
    label: 'Outside ID',
    names: ['Transporter ID', 'Driver ID', 'DA ID', 'Associate ID', 'Employee ID'],
    rule: personRules.externalId,
  },
  payrollId: {
    label: 'Payroll ID',
    names: ['Payroll ID', 'Payroll number', 'File #', 'File number', 'Employee number'],
    rule: personRules.payrollId,
  },
  active: {
    label: 'Status',
    names: ['Status', 'Employment status', 'Employee status'],
    rule: personRules.active,
    read: cell.word({
      active: true,
      inactive: false,
      terminated: false,
      offboarded: false,
      yes: true,
      no: false,
      true: true,
      false: false,
    }),
  },
  // "Position" is not listed: it holds job titles, and a role grants access.
  role: {
    label: 'Role',
    rule: personRules.role,
    read: cell.word({Driver: 'Driver', Dispatcher: 'Dispatcher', HR: 'HR'}),
  },
} satisfies Columns;
