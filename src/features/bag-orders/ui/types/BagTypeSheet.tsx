import {BAG_DRAWINGS, type BagDrawing, type BagType} from '@vanside/contract';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Field} from '@/components/ui/field';
import {Pressable} from '@/components/ui/pressable';
import {TextField} from '@/shared/ui/fields';
import {useField} from '@/shared/ui/fields/useField';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useBagTypeForm} from '../../model/useBagTypeForm';
import {BagArt} from '../BagArt';

const DRAWING_NAMES: Record<BagDrawing, string> = {
  tote: 'Zipped tote',
  open: 'Open bag',
  cooler: 'Cooler',
  sack: 'Sack',
  pouch: 'Pouch',
  crate: 'Crate',
};

export function BagTypeSheet({type, onClose}: {type?: BagType; onClose: () => void}) {
  const {control, ...form} = useBagTypeForm(type, onClose);
  const {value: selectedDrawing, onChange: selectDrawing} = useField(control, 'drawing');

  const retireButton = type && (
    <Button
      className="flex-1"
      variant="outline"
      tone={type.retiredAt ? 'action' : 'danger'}
      label={type.retiredAt ? 'Bring back' : 'Retire'}
      busy={form.isRetiring}
      onPress={form.toggleRetired}
    />
  );

  return (
    <FormSheet
      form={form}
      title={type ? 'Edit bag type' : 'New bag type'}
      description={type && 'Past orders keep the name they were placed under.'}
      submitLabel="Save"
      secondaryButton={retireButton}>
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="description" label="Description (optional)" />
      <Field label="Drawing">
        <View role="radiogroup" aria-label="Drawing" className="flex-row flex-wrap gap-2">
          {BAG_DRAWINGS.map(drawing => (
            <Pressable
              key={drawing}
              role="radio"
              aria-label={DRAWING_NAMES[drawing]}
              aria-checked={drawing === selectedDrawing}
              onPress={() => selectDrawing(drawing)}
              className={`grow basis-[30%] items-center rounded-card border-2 py-1.5 ${drawing === selectedDrawing ? 'border-action bg-action-tint' : 'border-transparent'}`}>
              <BagArt drawing={drawing} />
            </Pressable>
          ))}
        </View>
      </Field>
    </FormSheet>
  );
}
