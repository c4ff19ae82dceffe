import {timeInWords} from '@vanside/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import type {ChoiceProps} from '@/components/ui/chip';
import {IconButton} from '@/components/ui/icon-button';
import {Pressable} from '@/components/ui/pressable';
import {SegmentedControl} from '@/components/ui/segmented-control';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';

const MINUTES_IN_DAY = 24 * 60;

const twoDigits = (amount: number) => String(amount).padStart(2, '0');

const HOURS = Array.from({length: 12}, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}));
const MINUTES = Array.from({length: 12}, (_, index) => ({
  value: index * 5,
  label: `:${twoDigits(index * 5)}`,
}));
const HALVES = [
  {value: 0, label: 'AM'},
  {value: 12, label: 'PM'},
];

function KeyGrid({label, options, value, onChange}: ChoiceProps<number>) {
  return (
    <View className="gap-1">
      <Text variant="overline">{label}</Text>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              className="h-[52px] grow basis-[16%] p-[3px]">
              <View
                className={`flex-1 items-center justify-center rounded-control ${selected ? 'bg-action' : 'bg-page'}`}>
                <Text variant="strong" tone={selected ? 'onAction' : 'ink'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

interface TimeSheetProps {
  title: string;
  /** The `HH:mm` time to start from. */
  initial: string;
  onPick: (time: string) => void;
  onClose: () => void;
}

/** Large keys in place of a wheel, which a glove can't turn precisely. Open while mounted. */
export function TimeSheet({title, initial, onPick, onClose}: TimeSheetProps) {
  const [time, setTime] = useState(initial);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const half = hour < 12 ? 0 : 12;

  function set(newHour: number, newMinute: number) {
    const total = (newHour * 60 + newMinute + MINUTES_IN_DAY) % MINUTES_IN_DAY;
    setTime(`${twoDigits(Math.floor(total / 60))}:${twoDigits(total % 60)}`);
  }

  function finish() {
    onPick(time);
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={title}
      footer={<Button label="Set time" onPress={finish} />}>
      <View className="flex-row items-center">
        <IconButton
          variant="tinted"
          icon={Minus}
          label="One minute earlier"
          onPress={() => set(hour, minute - 1)}
        />
        <View aria-live="polite" className="flex-1">
          <Text variant="figure" className="text-center">
            {timeInWords(time)}
          </Text>
        </View>
        <IconButton
          variant="tinted"
          icon={Plus}
          label="One minute later"
          onPress={() => set(hour, minute + 1)}
        />
      </View>
      <KeyGrid
        label="Hour"
        options={HOURS}
        value={hour - half}
        onChange={picked => set(picked + half, minute)}
      />
      <KeyGrid
        label="Minute"
        options={MINUTES}
        value={minute}
        onChange={picked => set(hour, picked)}
      />
      <SegmentedControl
        label="AM or PM"
        options={HALVES}
        value={half}
        onChange={picked => set(hour - half + picked, minute)}
      />
    </Sheet>
  );
}
