import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import {DividedRows} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Sheet} from '@/components/ui/sheet';
import {useNavigate} from '@/shared/navigation';

interface AddEventsSheetProps {
  onLogEvent: () => void;
  onClose: () => void;
}

export function AddEventsSheet({onLogEvent, onClose}: AddEventsSheetProps) {
  const {open} = useNavigate();

  function openImport() {
    onClose();
    open('Import', {kind: 'safety-events'});
  }

  return (
    <Sheet open title="Add safety events" onClose={onClose}>
      <DividedRows>
        <ListRow
          chevron
          leading={<IconTile icon={Upload} />}
          title="Import a file"
          subtitle="The safety export, as CSV or Excel"
          onPress={openImport}
        />
        <ListRow
          chevron
          leading={<IconTile icon={Pencil} />}
          title="Log an event"
          subtitle="Something you saw or were told"
          onPress={onLogEvent}
        />
      </DividedRows>
    </Sheet>
  );
}
