import type {FleetSettings} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactNode} from 'react';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Sheet} from '@/components/ui/sheet';
import {useSettingsForm, type SettingsControl} from '../model/useSettingsForm';

interface SettingForm {
  title: string;
  description: string;
  values: FleetSettings;
  children: (control: SettingsControl) => ReactNode;
}

function SettingSheet({values, children, ...sheet}: SettingForm & {onClose: () => void}) {
  const {form, isSaving, save} = useSettingsForm(values, sheet.onClose);
  const {isDirty, errors} = form.formState;
  return (
    <Sheet
      {...sheet}
      open
      dirty={isDirty}
      footer={
        <>
          {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label="Save" busy={isSaving} onPress={save} />
        </>
      }>
      {children(form.control)}
    </Sheet>
  );
}

/** Shows how a setting stands, and opens a short form to change it. */
export function SettingRow({
  icon,
  current,
  ...form
}: SettingForm & {icon: LucideIcon; current: string | null}) {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        chevron
        leading={<IconTile icon={icon} />}
        title={form.title}
        subtitle={current ?? 'Not set'}
        subtitleLines={2}
        onPress={() => setEditing(true)}
      />
      {isEditing && <SettingSheet {...form} onClose={() => setEditing(false)} />}
    </>
  );
}
