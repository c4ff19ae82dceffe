import {routes} from '@vanside/contract';
import {useQueuedInspection} from '@/entities/inspection';
import {useRead} from '@/shared/api';
import {useToday} from '@/shared/lib';
import {useInspectionDraft} from './useInspectionDraft';

export function useTodaysInspection() {
  const today = useToday();
  // Offline, this may be from an earlier day, when today's route was still the next one.
  const known = useRead(routes.getToday).data;
  const route = [known?.assignment, known?.nextAssignment].find(one => one?.date === today);

  return {
    queued: useQueuedInspection(),
    filedId: known?.date === today ? known.inspection?.id : undefined,
    routedVanId: route?.vanId ?? null,
    draft: useInspectionDraft(),
  };
}
