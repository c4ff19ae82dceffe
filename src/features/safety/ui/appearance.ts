import type {SafetyEventState, SafetyEventType, Severity} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {Tone} from '@/components/ui/theme';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  Low: 'info',
  Medium: 'caution',
  High: 'danger',
};

export const STATE_STYLES: Record<SafetyEventState, {icon: LucideIcon; tone: Tone}> = {
  New: {icon: CircleDot, tone: 'action'},
  Reviewed: {icon: Check, tone: 'neutral'},
  Disputed: {icon: Flag, tone: 'caution'},
  Upheld: {icon: Scale, tone: 'neutral'},
  Dismissed: {icon: ShieldCheck, tone: 'good'},
};

export const TYPE_ICONS: Record<SafetyEventType['key'], LucideIcon> = {
  followingDistance: CarFront,
  speeding: CircleGauge,
  hardBraking: ChevronsDown,
  stopSign: OctagonAlert,
  trafficSignal: Signpost,
  distraction: EyeOff,
  phoneUse: Smartphone,
  seatBelt: Armchair,
  hardTurn: CornerUpRight,
  hardAcceleration: ChevronsUp,
  backing: Undo2,
  drowsiness: Moon,
  other: TriangleAlert,
};
