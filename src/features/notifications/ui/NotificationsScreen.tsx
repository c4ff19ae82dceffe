import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {Button} from '@/components/ui/button';
import {ChipGroup} from '@/components/ui/chip';
import {NotificationPermissionBanner} from '@/entities/notification';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useNotificationList} from '../model/useNotificationList';
import {NotificationRow} from './NotificationRow';

const NO_NOTIFICATIONS = {
  icon: Bell,
  title: 'No notifications yet',
  message: "When there's something you need to know, it shows here for 30 days.",
};

const NO_UNREAD = {
  icon: CheckCheck,
  title: "You're all caught up",
  message: 'Earlier notifications are under All.',
};

export function NotificationsScreen() {
  const list = useNotificationList();

  return (
    <Screen
      title="Notifications"
      scroll={false}
      footer={
        list.unreadCount > 0 && (
          <Button
            label="Mark all as read"
            variant="outline"
            icon={CheckCheck}
            busy={list.isMarkingAllRead}
            onPress={list.markAllRead}
          />
        )
      }>
      <PagedList
        query={list.query}
        keyOf={({id}) => id}
        sectionOf={list.getSectionTitle}
        header={
          <>
            <NotificationPermissionBanner />
            <ChipGroup
              label="Show"
              value={list.unreadOnly}
              onChange={list.setUnreadOnly}
              options={[
                {value: false, label: 'All'},
                {value: true, label: 'Unread', count: list.unreadCount},
              ]}
            />
          </>
        }
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => list.openNotification(notification)}
          />
        )}
        empty={<EmptyState {...(list.unreadOnly ? NO_UNREAD : NO_NOTIFICATIONS)} />}
      />
    </Screen>
  );
}
