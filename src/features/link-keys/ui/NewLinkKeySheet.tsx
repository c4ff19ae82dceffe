import {LINK_SCOPES, type CreatedLinkKey} from '@vanside/contract';
import {CheckboxGroupField, TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {SCOPE_LABELS} from '../model/scopeLabels';
import {useLinkKeyForm} from '../model/useLinkKeyForm';

const SCOPE_OPTIONS = LINK_SCOPES.map(scope => ({value: scope, label: SCOPE_LABELS[scope]}));

interface NewLinkKeySheetProps {
  onCreated: (linkKey: CreatedLinkKey) => void;
  onClose: () => void;
}

export function NewLinkKeySheet({onCreated, onClose}: NewLinkKeySheetProps) {
  const {control, ...form} = useLinkKeyForm(onCreated, onClose);

  return (
    <FormSheet
      form={form}
      title="New key"
      description="Give each system its own key, with only what it needs."
      submitLabel="Create key">
      <TextField control={control} name="name" label="System name" />
      <CheckboxGroupField
        control={control}
        name="scopes"
        label="What it can do"
        options={SCOPE_OPTIONS}
      />
    </FormSheet>
  );
}
