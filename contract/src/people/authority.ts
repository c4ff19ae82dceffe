import type {Role} from '../core';
import type {Person} from './schemas';

/** Whether the fleet has ever had an HR person, and whether one has signed in. */
export const HR_STANDINGS = ['none', 'added', 'signed-in'] as const;
export type HRStanding = (typeof HR_STANDINGS)[number];

export interface StaffEditor {
  id: string;
  role: Role;
  hrStanding: HRStanding;
}

/** Why this editor may not do each of these things to a person. What is allowed is absent. */
export interface EditLocks {
  phone?: string;
  role?: string;
  makeHR?: string;
  active?: string;
}

type Target = Pick<Person, 'id' | 'role' | 'authSub'>;

/** Leave `person` out for someone who is being added. */
export function editLocks(editor: StaffEditor, person?: Target): EditLocks {
  const answersToHR = editor.role !== 'HR' && editor.hrStanding !== 'none';
  return {
    ...(answersToHR && keptForHR(editor, person)),
    ...(person?.id === editor.id && {
      role: "You can't change your own role.",
      active: "You can't deactivate yourself.",
    }),
  };
}

function keptForHR({hrStanding}: StaffEditor, person?: Target): EditLocks {
  const isHR = person?.role === 'HR';
  // Whoever holds an HR person's number becomes HR, so only a mistyped first one can be corrected.
  const phoneIsKey = Boolean(person?.authSub) || (isHR && hrStanding === 'signed-in');
  return {
    makeHR: 'Only HR can give someone the HR role.',
    ...(phoneIsKey && {
      phone: 'Only HR can change this number, since it is the key to the account.',
    }),
    ...(isHR && {
      role: "Only HR can change an HR person's role.",
      active: 'Only HR can deactivate or reactivate an HR person.',
    }),
  };
}
