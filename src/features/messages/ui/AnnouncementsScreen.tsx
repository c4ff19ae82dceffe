import {routes} from '@vanside/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState} from 'react';
import {Button} from '@/components/ui/button';
import {Card} from '@/components/ui/card';
import {usePages} from '@/shared/api';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {AnnouncementSummary} from './AnnouncementSummary';
import {NewAnnouncementSheet} from './NewAnnouncementSheet';

export function AnnouncementsScreen() {
  const announcements = usePages(routes.listAnnouncements, {query: {limit: 15}});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {open} = useNavigate();

  return (
    <Screen
      title="Announcements"
      scroll={false}
      footer={
        <Button icon={Megaphone} label="New announcement" onPress={() => setIsSheetOpen(true)} />
      }>
      <PagedList
        query={announcements}
        layout="plain"
        keyOf={({id}) => id}
        empty={
          <EmptyState
            icon={Megaphone}
            title="No announcements yet"
            message="Write once to everyone, to today's routed drivers or to one wave, and see who has read it."
          />
        }
        renderItem={announcement => (
          <Card onPress={() => open('Announcement', {id: announcement.id})}>
            <AnnouncementSummary announcement={announcement} maxLines={3} />
          </Card>
        )}
      />
      {isSheetOpen && <NewAnnouncementSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
