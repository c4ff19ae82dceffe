import type {LucideIcon} from 'lucide-react-native';
import {IconButton} from '../icon-button';
import {shadows} from '../theme';

interface FabProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function Fab(props: FabProps) {
  return <IconButton variant="filled" className="h-14 w-14" style={shadows.floating} {...props} />;
}
