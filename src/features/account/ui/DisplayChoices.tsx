import {Card} from '@/components/ui/card';
import {Field} from '@/components/ui/field';
import {SegmentedControl} from '@/components/ui/segmented-control';
import {usePreferences} from '@/shared/auth';

const APPEARANCES = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

const TEXT_SIZES = [
  {value: 1, label: 'Normal'},
  {value: 1.15, label: 'Large'},
  {value: 1.3, label: 'Largest'},
] as const;

export function DisplayChoices() {
  const {choose, ...chosen} = usePreferences();
  return (
    <Card>
      <Field label="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCES}
          value={chosen.appearance}
          onChange={appearance => choose({appearance})}
        />
      </Field>
      <Field label="Text size">
        <SegmentedControl
          label="Text size"
          options={TEXT_SIZES}
          value={chosen.textScale}
          onChange={textScale => choose({textScale})}
        />
      </Field>
    </Card>
  );
}
