import type {Feature} from '@/shared/navigation';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Approvals: undefined;
    Requests: undefined;
    NewRequest: {type?: 'TimeOff' | 'CallOut' | 'Concern'};
    Request: {id: string};
  }
}

export const requests: Feature = {};
