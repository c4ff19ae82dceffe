import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Icon} from '@/components/ui/icon';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {tints} from '@/components/ui/theme';
import {useNavigate} from '@/shared/navigation';
import type {ConnectionLink} from '../model/summaries';

export function ProblemRow({label, destination}: ConnectionLink) {
  const {open} = useNavigate();
  return (
    <Pressable
      onPress={() => open(...destination)}
      className={`min-h-12 flex-row items-center gap-2.5 rounded-control px-3 py-2 ${tints.caution}`}>
      <Icon as={TriangleAlert} size={20} tone="caution" />
      <Text variant="label" tone="caution" className="flex-1">
        {label}
      </Text>
      <Icon as={ChevronRight} size={20} tone="caution" />
    </Pressable>
  );
}
