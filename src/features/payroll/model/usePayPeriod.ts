import {useForm, useWatch} from 'react-hook-form';
import {useToday} from '@/shared/lib';
import {getPresetPeriods, type PresetLabel} from './periods';

/** Starts on the first of `presetLabels`. */
export function usePayPeriod(presetLabels: readonly [PresetLabel, ...PresetLabel[]]) {
  const today = useToday();
  const presets = getPresetPeriods(today);
  const {control, reset} = useForm({defaultValues: presets[presetLabels[0]]});
  const [from, to] = useWatch({control, name: ['from', 'to']});

  return {
    period: {from, to},
    today,
    control,
    presetOptions: presetLabels.map(label => ({label, value: label})),
    selectedPreset: presetLabels.find(
      label => presets[label].from === from && presets[label].to === to,
    ),
    selectPreset: (label: PresetLabel) => reset(presets[label]),
  };
}

export type PayPeriodState = ReturnType<typeof usePayPeriod>;
