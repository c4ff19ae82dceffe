export const ROLES = ['Driver', 'Dispatcher', 'HR'] as const;
export type Role = (typeof ROLES)[number];

export const DRIVERS = ['Driver'] as const;
export const STAFF = ['Dispatcher', 'HR'] as const;
export const HR_ONLY = ['HR'] as const;

export const isStaff = (role: Role) => role !== 'Driver';

/** What a key of an employer's system may be allowed to do. */
export const LINK_SCOPES = ['roster', 'routing', 'scores', 'safety', 'payroll'] as const;
export type LinkScope = (typeof LINK_SCOPES)[number];
