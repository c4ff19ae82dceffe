import UsersRound from 'lucide-react-native/icons/users-round';
import type {Feature} from '@/shared/navigation';
import {RosterScreen} from './ui/RosterScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Roster: undefined;
  }
}

export const roster: Feature = {tabs: {Roster: {component: RosterScreen, icon: UsersRound}}};
