import {STAFF} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {PersonScreen} from './ui/PersonScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Person: {id: string};
  }
}

export const people: Feature = {screens: {Person: {component: PersonScreen, roles: STAFF}}};
