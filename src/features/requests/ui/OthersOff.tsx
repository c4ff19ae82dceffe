import {daysOffInWords, type OtherAbsence} from '@vanside/contract';
import Users from 'lucide-react-native/icons/users';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';

function formatAbsenceStatus({type, status}: OtherAbsence) {
  return type === 'CallOut' ? 'called out' : status.toLowerCase();
}

interface OthersOffProps {
  absences: OtherAbsence[];
  maxCount?: number;
}

export function OthersOff({absences, maxCount = absences.length}: OthersOffProps) {
  const {day} = useFleetClock();
  const hiddenCount = absences.length - maxCount;

  return (
    <View className="flex-row gap-2.5 rounded-control bg-page px-3 py-2.5">
      <Icon as={Users} size={18} tone="muted" />
      <View className="flex-1 gap-0.5">
        {absences.length === 0 ? (
          <Text variant="small">Nobody else is off then</Text>
        ) : (
          <Text variant="label">Also off then</Text>
        )}
        {absences.slice(0, maxCount).map(absence => (
          <Text key={absence.id} variant="small">
            <Text variant="small" tone="ink">
              {absence.driverName}
            </Text>{' '}
            · {daysOffInWords(absence.startDate, absence.endDate, day)},{' '}
            {formatAbsenceStatus(absence)}
          </Text>
        ))}
        {hiddenCount > 0 && <Text variant="small">and {hiddenCount} more</Text>}
      </View>
    </View>
  );
}
