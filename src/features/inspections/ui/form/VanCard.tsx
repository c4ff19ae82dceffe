import {formatNumber} from '@vanside/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {Input} from '@/components/ui/input';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {useField} from '@/shared/ui/fields/useField';
import type {Answers, InspectionControl} from '../../model/form';
import {CheckedVan} from '../CheckedVan';
import {VanSheet} from './VanSheet';

const ODOMETER_DIGITS = 7;

function readingIn(text: string): number | null {
  const digits = text.replace(/\D/g, '').slice(0, ODOMETER_DIGITS);
  return digits ? Number(digits) : null;
}

interface VanCardProps {
  control: InspectionControl;
  items: Answers['items'];
  vanId: string | null;
  lastReading?: number;
  onChooseVan: (vanId: string) => void;
}

export function VanCard({control, items, vanId, lastReading, onChooseVan}: VanCardProps) {
  const {value, error, onChange, register} = useField(control, 'odometer');
  const [isChoosing, setIsChoosing] = useState(false);
  const vanAction = vanId ? 'Change van' : 'Choose van';

  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-5 py-3">
      <Pressable
        aria-label={vanAction}
        onPress={() => setIsChoosing(true)}
        className="w-36 items-center gap-1">
        <CheckedVan items={items} />
        <View className="flex-row items-center gap-1.5">
          <Icon as={Pencil} size={14} tone="action" />
          <Text variant="label" tone="action">
            {vanAction}
          </Text>
        </View>
      </Pressable>
      <Input
        ref={register}
        label="Odometer (mi)"
        inputMode="numeric"
        returnKeyType="done"
        value={typeof value === 'number' ? formatNumber(value) : ''}
        onChangeText={text => onChange(readingIn(text))}
        hint={lastReading === undefined ? undefined : `Last: ${formatNumber(lastReading)}`}
        error={error}
        className="shrink grow basis-28"
      />
      {isChoosing && <VanSheet onChoose={onChooseVan} onClose={() => setIsChoosing(false)} />}
    </Card>
  );
}
