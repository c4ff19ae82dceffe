import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';
import {useNavigate} from '@/shared/navigation';

// With less room than this for each, the last drops to a line of its own.
const TILE_WIDTH = 84;

const SHORTCUTS = [
  {label: 'Requests', icon: CalendarDays, screen: 'Requests'},
  {label: 'Documents', icon: FileText, screen: 'DocumentList'},
  {label: 'Bag order', icon: ShoppingBag, screen: 'BagOrder'},
] as const;

export function Shortcuts() {
  const {open} = useNavigate();
  const {textScale} = useTheme();
  return (
    <View className="flex-row flex-wrap gap-3">
      {SHORTCUTS.map(({label, icon, screen}) => (
        <View key={label} className="grow" style={{flexBasis: TILE_WIDTH * textScale}}>
          <Card className="items-center gap-1 px-1 py-3" onPress={() => open(screen)}>
            <Icon as={icon} size={24} tone="action" />
            <Text variant="label" className="text-center">
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}
