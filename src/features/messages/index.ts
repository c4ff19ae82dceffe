import {ROLES, STAFF} from '@vanside/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {Feature} from '@/shared/navigation';
import {messageSender} from './model/messageSender';
import {prefetchDriverThreads} from './model/prefetch';
import type {ThreadTarget} from './model/threadQuery';
import {ThreadSync} from './model/ThreadSync';
import {useUnreadMessageCount, useUnreadThreadCount} from './model/useThreads';
import {AnnouncementScreen} from './ui/AnnouncementScreen';
import {AnnouncementsScreen} from './ui/AnnouncementsScreen';
import {InboxScreen} from './ui/InboxScreen';
import {MessagesScreen} from './ui/MessagesScreen';
import {ThreadScreen} from './ui/ThreadScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Messages: undefined;
    Inbox: undefined;
    /** `draft` prefills the composer. `matchSeq` scrolls to a search match and highlights it. */
    Thread: ThreadTarget & {draft?: string; matchSeq?: number};
    Announcements: undefined;
    Announcement: {id: string};
  }
}

export const messages: Feature = {
  tabs: {
    Messages: {component: MessagesScreen, icon: MessageCircle, useCount: useUnreadMessageCount},
    Inbox: {component: InboxScreen, icon: Inbox, useCount: useUnreadThreadCount},
  },
  screens: {
    Thread: {component: ThreadScreen, roles: ROLES},
    Announcements: {component: AnnouncementsScreen, roles: STAFF},
    Announcement: {component: AnnouncementScreen, roles: STAFF},
  },
  couriers: {message: messageSender},
  WhileSignedIn: ThreadSync,
  syncInBackground: prefetchDriverThreads,
};
