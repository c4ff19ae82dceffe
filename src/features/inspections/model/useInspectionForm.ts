import {yupResolver} from '@hookform/resolvers/yup';
import {hasFailed, isOdometerDoubtful} from '@vanside/contract';
import {useEffect, useEffectEvent} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useSession} from '@/shared/auth';
import {useDevice} from '@/shared/device';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {NO_ANSWERS, inspectionForm, whatIsMissing, type InspectionValues} from './form';
import {locateIfAllowed} from './locate';
import type {InspectionDraft} from './useInspectionDraft';
import {useVan} from './useVan';
import {milesInWords} from './words';

const NOT_SAVED = "We couldn't save this on your phone. Free some space and submit again.";

export function useInspectionForm(draft: InspectionDraft, routedVanId: string | null) {
  const {outbox} = useSession();
  const device = useDevice();
  const clock = useFleetClock();
  const confirm = useConfirm();
  const toast = useToast();
  const {open} = useNavigate();

  const form = useForm<InspectionValues>({
    resolver: yupResolver(inspectionForm),
    defaultValues: draft.answers ?? NO_ANSWERS,
    // The form would go by the order in which fields appeared, and a Fail's fields appear last.
    shouldFocusError: false,
  });
  const {control, subscribe} = form;
  const {errors} = form.formState;
  const [items, chosenVanId] = useWatch({control, name: ['items', 'vanId']});
  const vanId = chosenVanId || routedVanId;
  const van = useVan(vanId);

  const saveDraft = useEffectEvent(draft.save);
  useEffect(
    () => subscribe({formState: {values: true}, callback: ({values}) => saveDraft(values)}),
    [subscribe],
  );

  function isSureOf(odometer: number) {
    if (!van || !isOdometerDoubtful(odometer, van.odometer)) return true;
    const gap = milesInWords(Math.abs(odometer - van.odometer));
    const side = odometer < van.odometer ? 'below' : 'above';
    return confirm({
      title: `Is ${milesInWords(odometer)} right?`,
      message: `That is ${gap} ${side} this van's last reading of ${milesInWords(van.odometer)}.`,
      confirmLabel: "Yes, it's right",
      cancelLabel: 'Change it',
    });
  }

  async function queue({odometer, items: answered}: InspectionValues) {
    const now = clock.now();
    // What was entered under a Fail stays in the form in case Pass was a slip, but isn't sent.
    const entries = answered.map(entry =>
      hasFailed(entry) ? entry : {...entry, note: null, photos: []},
    );
    await outbox.add({
      kind: 'inspection',
      photos: entries.flatMap(entry => entry.photos),
      payload: {
        date: clock.wallTime(now).date,
        performedAt: new Date(now).toISOString(),
        vanId,
        odometer,
        location: await locateIfAllowed(device),
        items: entries.map(({photos, ...entry}) => ({
          ...entry,
          photoNames: photos.map(photo => photo.storedName),
        })),
      },
    });
  }

  async function submit(values: InspectionValues) {
    if (!(await isSureOf(values.odometer))) return form.setFocus('odometer');
    try {
      await queue(values);
    } catch {
      return form.setError('root', {message: NOT_SAVED});
    }
    draft.clear();
    toast('Inspection saved');
    open('Home');
  }

  return {
    control,
    items,
    vanId,
    van,
    chooseVan: (chosen: string) => form.setValue('vanId', chosen),
    problem: errors.root?.message ?? whatIsMissing(errors).words,
    submit: () =>
      form.handleSubmit(submit, found => {
        const {firstField} = whatIsMissing(found);
        if (firstField) form.setFocus(firstField);
      })(),
  };
}
