import {ROLES} from '@vanside/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type {Feature} from '@/shared/navigation';
import {DeleteAccountScreen} from './ui/DeleteAccountScreen';
import {MeScreen} from './ui/MeScreen';
import {PrivacyScreen} from './ui/PrivacyScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Me: undefined;
    Privacy: undefined;
    DeleteAccount: undefined;
  }
}

export {PrivacyScreen};

export const account: Feature = {
  tabs: {Me: {component: MeScreen, icon: UserRound}},
  screens: {
    Privacy: {component: PrivacyScreen, roles: ROLES},
    DeleteAccount: {component: DeleteAccountScreen, roles: ROLES},
  },
};
