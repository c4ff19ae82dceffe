import type {Role} from '@vanside/contract';

export const REVIEW_PANELS = ['inspections', 'bag-orders', 'safety', 'scores'] as const;
export type ReviewPanelName = (typeof REVIEW_PANELS)[number];

/** Every screen and tab, with its params or `undefined`. Each feature adds its own to this. */
export interface ScreenParams {
  Reviews: {panel?: ReviewPanelName};
}

export type ScreenName = keyof ScreenParams;

/** A screen gets its params as its props. */
export type ScreenProps<Name extends ScreenName> = ScreenParams[Name] extends undefined
  ? object
  : ScreenParams[Name];

export const TABS_BY_ROLE = {
  Driver: ['Home', 'Score', 'Messages', 'Safety', 'Me'],
  Dispatcher: ['Roster', 'Inbox', 'Reviews', 'Documents', 'Me'],
  HR: ['Roster', 'Inbox', 'Approvals', 'Documents', 'Me'],
} as const satisfies Record<Role, ScreenName[]>;

export type TabName = (typeof TABS_BY_ROLE)[Role][number];

/** The screen at the bottom of the stack, which holds the tabs. */
export const TABS_SCREEN = 'Tabs';
