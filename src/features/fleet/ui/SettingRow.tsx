import type {FleetSettings} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactNode} from 'react';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useSettingsForm, type SettingsControl} from '../model/useSettingsForm';

interface SettingForm {
  title: string;
  description: string;
  values: FleetSettings;
  children: (control: SettingsControl) => ReactNode;
}

function SettingSheet({
  values,
  children,
  onClose,
  ...sheetProps
}: SettingForm & {onClose: () => void}) {
  const {control, ...form} = useSettingsForm(values, onClose);

  return (
    <FormSheet {...sheetProps} form={form} submitLabel="Save">
      {children(control)}
    </FormSheet>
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
