import {LINK_SCOPES, type CreatedLinkKey} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {CheckboxGroupField, TextField} from '@/shared/ui/fields';
import {SCOPE_LABELS} from '../model/scopeLabels';
import {useLinkKeyForm} from '../model/useLinkKeyForm';

const SCOPE_OPTIONS = LINK_SCOPES.map(scope => ({value: scope, label: SCOPE_LABELS[scope]}));

interface NewLinkKeySheetProps {
  onCreated: (linkKey: CreatedLinkKey) => void;
  onClose: () => void;
}

export function NewLinkKeySheet({onCreated, onClose}: NewLinkKeySheetProps) {
  const {control, isDirty, formError, isSaving, submitForm} = useLinkKeyForm(onCreated);

  return (
    <Sheet
      open
      title="New key"
      description="Give each system its own key, with only what it needs."
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {!!formError && <Banner tone="danger" message={formError} />}
          <Button label="Create key" busy={isSaving} onPress={submitForm} />
        </>
      }>
      <TextField control={control} name="name" label="System name" />
      <CheckboxGroupField
        control={control}
        name="scopes"
        label="What it can do"
        options={SCOPE_OPTIONS}
      />
    </Sheet>
  );
}
