import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import {DividedRows} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Sheet} from '@/components/ui/sheet';
import {useNavigate} from '@/shared/navigation';

const FILES = [
  {kind: 'routes', icon: Route, title: 'Routes', subtitle: "A day's routes, or a load-out sheet"},
  {kind: 'roster', icon: Users, title: 'Roster', subtitle: 'Names, phone numbers and IDs'},
] as const;

export function ImportSheet({onClose}: {onClose: () => void}) {
  const {open} = useNavigate();
  return (
    <Sheet
      open
      onClose={onClose}
      title="Import a file"
      description="You check every row before it is saved.">
      <DividedRows>
        {FILES.map(({kind, icon, ...labels}) => (
          <ListRow
            key={kind}
            {...labels}
            chevron
            leading={<IconTile icon={icon} />}
            onPress={() => {
              onClose();
              open('Import', {kind});
            }}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}
