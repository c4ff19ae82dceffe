import {yupResolver} from '@hookform/resolvers/yup';
import {
  METRICS,
  hasAllMetrics,
  isPublished,
  formatMissingMetrics,
  overallOf,
  routes,
  tierOf,
  typedScore,
  weekInWords,
  type DriverWeek,
  type PartialMetrics,
  type ScoreEntry,
  type TypedScore,
} from '@vanside/contract';
import {useForm, useWatch} from 'react-hook-form';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useFormSubmit, useWrite} from '@/shared/api';
import {useToday} from '@/shared/lib';

export interface ScoreFormTarget extends Pick<DriverWeek, 'driverId' | 'name' | 'score'> {
  weekStart: string;
}

const resolver = yupResolver(typedScore);

const pickMetrics = (source: TypedScore | null): PartialMetrics => ({
  completionPct: source?.completionPct ?? null,
  onTimePct: source?.onTimePct ?? null,
  packagesPerStop: source?.packagesPerStop ?? null,
  safetyEvents: source?.safetyEvents ?? null,
});

function formatSubmitLabel(metrics: PartialMetrics): string {
  if (!typedScore.isValidSync(metrics) || !hasAllMetrics(metrics)) return 'Save';
  const overall = overallOf(metrics);
  return `Publish ${overall}, ${tierOf(overall)}`;
}

const formatSaveResult = (entry: ScoreEntry) =>
  isPublished(entry)
    ? `Published: ${entry.overall}, ${entry.tier}`
    : `Saved. ${formatMissingMetrics(entry)}.`;

export function useScoreForm(target: ScoreFormTarget, onClose: () => void) {
  const {driverId, name, weekStart, score} = target;
  const showToast = useToast();
  const confirm = useConfirm();
  const weekLabel = weekInWords(weekStart, useToday());

  // A counted value is not prefilled: submitting it would set safetySource to 'typed'.
  const countedEvents = score?.safetySource === 'counted' ? score.safetyEvents : null;
  const defaultValues = pickMetrics(score);
  if (countedEvents !== null) defaultValues.safetyEvents = null;
  const form = useForm({resolver, defaultValues});
  const values = pickMetrics(useWatch({control: form.control}));

  const params = {id: driverId, weekStart};

  function validateMetrics(body: TypedScore): boolean {
    // The server keeps the stored value of a null metric, so clearing one would have no effect.
    const clearedMetric = METRICS.find(
      metric => metric !== 'safetyEvents' && defaultValues[metric] !== null && body[metric] == null,
    );
    if (clearedMetric) {
      form.setError(clearedMetric, {message: 'Enter a figure.'}, {shouldFocus: true});
      return false;
    }
    if (METRICS.every(metric => body[metric] == null)) {
      form.setError('root', {message: 'Enter at least one figure.'});
      return false;
    }
    return true;
  }

  const submission = useFormSubmit(form, {
    action: 'Saving a score',
    shouldSend: validateMetrics,
    sendValues: (api, body) => api.call(routes.saveScore, {params, body}),
    onSuccess: entry => showToast(formatSaveResult(entry)),
    onClose,
  });
  const removeMutation = useWrite(routes.removeScore, {
    action: 'Removing a score',
    onSuccess: () => showToast('Score removed'),
    onError: error => showErrorOnForm(form, error),
  });

  async function removeScore() {
    const isConfirmed = await confirm({
      title: 'Remove this score?',
      message: `${name} will no longer have a score for this week.`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isConfirmed) removeMutation.mutate({params}, {onSuccess: onClose});
  }

  return {
    ...submission,
    weekLabel,
    countedEvents,
    submitLabel: formatSubmitLabel({...values, safetyEvents: values.safetyEvents ?? countedEvents}),
    isSubmitting: submission.isSubmitting || removeMutation.isPending,
    removeScore,
  };
}
