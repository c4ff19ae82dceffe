import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import type {FormSubmission} from '@/shared/api';

interface FormSheetProps {
  form: FormSubmission;
  title: string;
  description?: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger' | 'outline';
  /** Rendered before the submit button, in the same row. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. The form's error is pinned with its button, so scrolling cannot hide it. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant,
  secondaryButton,
  ...sheetProps
}: FormSheetProps) {
  const footer = (
    <>
      {!!form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <View className="flex-row gap-3">
        {secondaryButton}
        <Button
          className="flex-1"
          variant={submitVariant}
          label={submitLabel}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </>
  );

  return (
    <Sheet {...sheetProps} open dirty={form.isDirty} onClose={form.closeForm} footer={footer} />
  );
}
