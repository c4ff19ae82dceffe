import type {Role} from '@vanside/contract';

const PERMISSION_REASONS: Record<Role, string> = {
  Driver: 'Know when your route changes or dispatch sends you a message.',
  Dispatcher: 'Know when a driver calls out, reports a van or sends a message.',
  HR: 'Know when a driver sends a request or a message.',
};

export const getPermissionReason = (role: Role) => PERMISSION_REASONS[role];
