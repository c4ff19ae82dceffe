import {
  formatSignInLabel,
  trailEntryTitle,
  type TrailEntry,
  type TrailStep,
} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {SectionTitle} from '@/components/ui/section-title';
import {Text} from '@/components/ui/text';
import {tints, type Tone} from '@/components/ui/theme';
import {formatSeal} from '../../model/formatSeal';
import {useAbsoluteDates} from '../../model/useAbsoluteDates';

const STEP_ICONS: Record<TrailStep, {icon: LucideIcon; tone: Tone}> = {
  issued: {icon: FileText, tone: 'action'},
  opened: {icon: Eye, tone: 'action'},
  declined: {icon: X, tone: 'danger'},
  withdrawn: {icon: Undo, tone: 'neutral'},
  signed: {icon: Check, tone: 'good'},
  anonymised: {icon: Eraser, tone: 'neutral'},
};

function TrailRow({entry, isLast}: {entry: TrailEntry; isLast: boolean}) {
  const {formatTimestamp, formatInstantDate} = useAbsoluteDates();
  const {icon, tone} = STEP_ICONS[entry.step];
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-8 w-8 items-center justify-center rounded-full ${tints[tone]}`}>
          <Icon as={icon} size={16} tone={tone} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 gap-0.5 pt-1 ${isLast ? '' : 'pb-4'}`}>
        <Text variant="strong">{trailEntryTitle(entry)}</Text>
        {!!entry.reason && <Text>“{entry.reason}”</Text>}
        <Text variant="small">{formatTimestamp(entry.at)}</Text>
        {!!entry.signInId && !!entry.signedInAt && (
          <Text variant="caption">
            {formatSignInLabel(entry.signInId, formatInstantDate(entry.signedInAt))}
          </Text>
        )}
        {!!entry.previousSeal && (
          <Text variant="caption">Seal before this: {formatSeal(entry.previousSeal)}</Text>
        )}
      </View>
    </View>
  );
}

export function AuditTrail({entries}: {entries: TrailEntry[]}) {
  return (
    <>
      <SectionTitle title="Trail" />
      <Card className="gap-0">
        {entries.map((entry, index) => (
          <TrailRow key={entry.step} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </Card>
    </>
  );
}
