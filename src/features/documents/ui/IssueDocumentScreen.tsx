import {DOCUMENT_KINDS, GOALS_MAX_CHARS, limits} from '@vanside/contract';
import Eye from 'lucide-react-native/icons/eye';
import {Button} from '@/components/ui/button';
import {Chip, ChipRow} from '@/components/ui/chip';
import {Field} from '@/components/ui/field';
import {DriverField} from '@/entities/person';
import type {ScreenParams} from '@/shared/navigation';
import {ChoiceField, DateField, TextField} from '@/shared/ui/fields';
import {Screen} from '@/shared/ui/Screen';
import {SHORT_KIND_LABELS} from '../model/kindLabels';
import {DOCUMENT_TEMPLATES} from '../model/templates';
import {useIssueDocument} from '../model/useIssueDocument';
import {PreviewSheet} from './PreviewSheet';

const KIND_OPTIONS = DOCUMENT_KINDS.map(kind => ({value: kind, label: SHORT_KIND_LABELS[kind]}));

export function IssueDocumentScreen(params: ScreenParams['IssueDocument']) {
  const {control, today, preview, ...form} = useIssueDocument(params);

  return (
    <Screen
      title="Issue document"
      footer={<Button icon={Eye} label="Preview" onPress={form.openPreview} />}>
      <DriverField control={control} name="driverId" />
      <ChoiceField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
      <Field label="Start from">
        <ChipRow wrap>
          {DOCUMENT_TEMPLATES.map(template => (
            <Chip
              key={template.topic}
              label={template.topic}
              onPress={() => void form.applyTemplate(template)}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        control={control}
        name="body"
        label="Text"
        placeholder="What happened, when, and what you expect from now on"
        hint={form.bodyHint}
        multiline
        lines={8}
        counter={limits.documentChars}
      />
      {form.isPlan && (
        <>
          <TextField
            control={control}
            name="goals"
            label="Goals"
            placeholder="What the driver should have reached by the due date"
            multiline
            counter={GOALS_MAX_CHARS}
          />
          <DateField control={control} name="dueDate" label="Due date" today={today} min={today} />
        </>
      )}
      {preview && (
        <PreviewSheet
          document={preview}
          isIssuing={form.isIssuing}
          errorMessage={form.errorMessage}
          onIssue={() => form.issueDocument(preview)}
          onClose={form.closePreview}
        />
      )}
    </Screen>
  );
}
