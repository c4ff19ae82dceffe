import {HR_ONLY, type Role} from '@vanside/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {TABS_BY_ROLE, type Feature} from '@/shared/navigation';
import {gather} from '../features';
import {ReviewsScreen} from '../reviews/ReviewsScreen';
import {useReviewsTotal} from '../reviews/useReviews';
import {asScreen} from './asScreen';

const tabs: NonNullable<Feature['tabs']> = {
  ...gather('tabs'),
  Reviews: {component: ReviewsScreen, icon: ClipboardCheck, useCount: useReviewsTotal},
};

const screens: NonNullable<Feature['screens']> = {
  ...gather('screens'),
  Reviews: {component: ReviewsScreen, roles: HR_ONLY},
};

export type RoleTab = ReturnType<typeof layoutOf>['tabs'][number];

/** The tabs that a role gets, in order, and the screens that it can open over them. */
export function layoutOf(role: Role) {
  return {
    tabs: TABS_BY_ROLE[role].flatMap(name => {
      const tab = tabs[name];
      return tab ? {...tab, name, component: asScreen(tab.component)} : [];
    }),
    screens: Object.entries(screens)
      .filter(([, screen]) => screen.roles.includes(role))
      .map(([name, screen]) => ({name, component: asScreen(screen.component)})),
  };
}
