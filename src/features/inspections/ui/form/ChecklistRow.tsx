import {ITEM_LABELS, ITEM_RESULTS} from '@vanside/contract';
import {Keyboard, View} from 'react-native';
import {Field} from '@/components/ui/field';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';
import {useField} from '@/shared/ui/fields/useField';
import type {ChecklistEntry} from '../../model/form';
import {ITEM_GUIDE} from '../../model/guide';
import {FaultNote, FaultPhotos} from './FaultFields';

// With less room than this for the words, the buttons drop below them.
const WORDS_WIDTH = 110;

const CHOSEN = {
  Pass: {tone: 'good', box: 'border-good bg-good-tint'},
  Fail: {tone: 'danger', box: 'border-danger bg-danger-tint'},
} as const;

export function ChecklistRow(row: ChecklistEntry) {
  const {value, error, onChange, register} = useField(row.control, `items.${row.index}.result`);
  const {textScale} = useTheme();
  const label = ITEM_LABELS[row.item];

  return (
    <View className="gap-2.5">
      <Field hideLabel label={label} error={error} anchorRef={register}>
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow-[99]" style={{flexBasis: WORDS_WIDTH * textScale}}>
            <Text variant="strong">{label}</Text>
            <Text variant="small">{ITEM_GUIDE[row.item].hint}</Text>
          </View>
          <View role="radiogroup" aria-label={label} className="grow flex-row gap-2">
            {ITEM_RESULTS.map(result => {
              const chosen = value === result ? CHOSEN[result] : undefined;
              return (
                <Pressable
                  key={result}
                  role="radio"
                  aria-label={`${label}: ${result}`}
                  aria-checked={!!chosen}
                  onPress={() => {
                    Keyboard.dismiss();
                    onChange(result);
                  }}
                  className={`min-h-[52px] min-w-[68px] grow items-center justify-center rounded-control border ${chosen?.box ?? 'border-line'}`}>
                  <Text weight={chosen ? 'bold' : 'medium'} tone={chosen?.tone ?? 'muted'}>
                    {result}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        </View>
      </Field>
      {value === 'Fail' && (
        <>
          <FaultNote {...row} />
          <FaultPhotos {...row} />
        </>
      )}
    </View>
  );
}
