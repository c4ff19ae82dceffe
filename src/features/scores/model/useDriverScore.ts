import {routes, weekStartOf} from '@vanside/contract';
import {useState} from 'react';
import {usePages} from '@/shared/api';
import {useToday} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {addWeeks} from './trend';
import type {ScoreFormTarget} from './useScoreForm';
import {useScoreReport} from './useScoreReport';

export function useDriverScore(driverId: string, weekParam: string | undefined) {
  const {open} = useNavigate();
  const previousWeek = addWeeks(weekStartOf(useToday()), -1);
  const query = usePages(routes.listDriverScores, {params: {id: driverId}});
  const report = useScoreReport(query, weekParam);
  const [formTarget, setFormTarget] = useState<ScoreFormTarget>();
  const driverName = query.data?.pages[0]?.driverName;

  function openForm() {
    if (!driverName) return;
    const weekStart = report?.weekStart ?? weekParam ?? previousWeek;
    setFormTarget({driverId, name: driverName, weekStart, score: report?.entry ?? null});
  }

  return {
    query,
    report,
    driverName,
    formTarget,
    openForm,
    closeForm: () => setFormTarget(undefined),
    openSafetyEvents: (weekStart: string) => open('SafetyEvents', {driverId, weekStart}),
  };
}
