import type {ImportKind} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

interface KindLabels {
  name: string;
  icon: LucideIcon;
  applyVerb: string;
  filePrompt: string;
  fileHint: string;
}

export const KIND_LABELS: Record<ImportKind, KindLabels> = {
  roster: {
    name: 'Roster',
    icon: Users,
    applyVerb: 'Save',
    filePrompt: 'Choose your list of drivers',
    fileHint:
      'It needs names and personal phone numbers. Nobody is deactivated for being left out of it.',
  },
  routes: {
    name: 'Routes',
    icon: Route,
    applyVerb: 'Publish',
    filePrompt: "Choose the day's routes",
    fileHint:
      'Use the routes export just as it came. A load-out sheet adds vans and staging to the same day.',
  },
  scores: {
    name: 'Scores',
    icon: Gauge,
    applyVerb: 'Publish',
    filePrompt: "Choose the week's scorecard",
    fileHint:
      'Use the file just as it came. If it lacks a metric, add that from another file or type it in.',
  },
  'safety-events': {
    name: 'Safety events',
    icon: ShieldCheck,
    applyVerb: 'Publish',
    filePrompt: 'Choose the safety export',
    fileHint: "Use the file just as it came. An event that is already here isn't added twice.",
  },
};

export const formatScreenTitle = (kind: ImportKind) =>
  `Import ${KIND_LABELS[kind].name.toLowerCase()}`;
