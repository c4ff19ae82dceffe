import {METRIC_LABELS} from '@vanside/contract';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Text} from '@/components/ui/text';
import {NumberField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useScoreForm, type ScoreFormTarget} from '../model/useScoreForm';

export function ScoreFormSheet({target, onClose}: {target: ScoreFormTarget; onClose: () => void}) {
  const {control, weekLabel, countedEvents, submitLabel, removeScore, ...form} = useScoreForm(
    target,
    onClose,
  );
  const fieldProps = {control, className: 'shrink grow basis-36'};

  return (
    <FormSheet form={form} title={target.name} description={weekLabel} submitLabel={submitLabel}>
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
      {target.score && (
        <Button
          variant="ghost"
          tone="danger"
          size="medium"
          label="Remove this score"
          disabled={form.isSubmitting}
          onPress={removeScore}
        />
      )}
    </FormSheet>
  );
}
