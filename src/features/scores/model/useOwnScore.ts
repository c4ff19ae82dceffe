import {routes} from '@vanside/contract';
import {useMarkSubjectRead} from '@/entities/notification';
import {usePages} from '@/shared/api';
import {useNavigate} from '@/shared/navigation';
import {useScoreReport} from './useScoreReport';

export function useOwnScore(weekParam: string | undefined) {
  const {open} = useNavigate();
  const query = usePages(routes.listScores);
  useMarkSubjectRead('score');
  return {
    query,
    report: useScoreReport(query, weekParam),
    openSafetyEvents: (weekStart: string) => open('SafetyEvents', {weekStart}),
  };
}
