import type {Role} from '@vanside/contract';

const PERMISSION_REASONS: Record<Role, string> = {
  Driver: 'Without them, you could miss a route change or a message from dispatch.',
  Dispatcher: 'Without them, you could miss a call-out, a failed inspection or a message.',
  HR: 'Without them, you could miss a request or a message from a driver.',
};

export const getPermissionReason = (role: Role) => PERMISSION_REASONS[role];
