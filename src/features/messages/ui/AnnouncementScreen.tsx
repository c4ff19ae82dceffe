import {routes} from '@vanside/contract';
import {Avatar} from '@/components/ui/avatar';
import {Card} from '@/components/ui/card';
import {ListRow} from '@/components/ui/list-row';
import {usePages, useRead} from '@/shared/api';
import {useNavigate, type ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {AnnouncementSummary} from './AnnouncementSummary';
import {CallButton} from './CallButton';

export function AnnouncementScreen({id}: ScreenParams['Announcement']) {
  const announcement = useRead(routes.getAnnouncement, {params: {id}});
  const recipients = usePages(routes.listRecipients, {params: {id}});
  const {open} = useNavigate();

  return (
    <Screen title="Announcement" scroll={false}>
      <PagedList
        query={recipients}
        onRefresh={() => Promise.all([announcement.refetch(), recipients.refetch()])}
        keyOf={({driverId}) => driverId}
        sectionOf={({hasRead}) => (hasRead ? 'Read' : 'Not read yet')}
        header={
          announcement.data && (
            <Card>
              <AnnouncementSummary announcement={announcement.data} />
            </Card>
          )
        }
        empty={<EmptyState title="Its drivers have all deleted their accounts" />}
        renderItem={({threadId, driverName, driverPhone}) => (
          <ListRow
            leading={<Avatar name={driverName} />}
            title={driverName}
            action={<CallButton name={driverName} phone={driverPhone} className="-mr-3" />}
            onPress={() => open('Thread', {threadId})}
          />
        )}
      />
    </Screen>
  );
}
