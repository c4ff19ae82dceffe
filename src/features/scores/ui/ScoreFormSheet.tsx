import {METRIC_LABELS} from '@vanside/contract';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {NumberField} from '@/shared/ui/fields';
import {useScoreForm, type ScoreFormTarget} from '../model/useScoreForm';

export function ScoreFormSheet({target, onClose}: {target: ScoreFormTarget; onClose: () => void}) {
  const {form, weekLabel, countedEvents, submitLabel, isPending, submitForm, removeScore} =
    useScoreForm(target, onClose);
  const {errors, isDirty} = form.formState;
  const fieldProps = {control: form.control, className: 'shrink grow basis-36'};

  return (
    <Sheet
      open
      onClose={onClose}
      title={target.name}
      description={weekLabel}
      dirty={isDirty}
      footer={<Button label={submitLabel} busy={isPending} onPress={submitForm} />}>
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          {...fieldProps}
          decimal
          name="completionPct"
          label={`${METRIC_LABELS.completionPct} (%)`}
        />
        <NumberField
          {...fieldProps}
          decimal
          name="onTimePct"
          label={`${METRIC_LABELS.onTimePct} (%)`}
        />
        <NumberField
          {...fieldProps}
          decimal
          name="packagesPerStop"
          label={METRIC_LABELS.packagesPerStop}
        />
        <NumberField
          {...fieldProps}
          name="safetyEvents"
          label={METRIC_LABELS.safetyEvents}
          placeholder={countedEvents === null ? undefined : `${countedEvents} counted`}
        />
      </View>
      <Text variant="small">
        The driver sees the score once all four are known. Leave safety events empty to count them
        from that week's events.
      </Text>
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      {target.score && (
        <Button
          variant="ghost"
          tone="danger"
          size="medium"
          label="Remove this score"
          disabled={isPending}
          onPress={removeScore}
        />
      )}
    </Sheet>
  );
}
