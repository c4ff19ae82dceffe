import type {Today} from '@vanside/contract';

/**
 * What an answer from another day still says about this one. A driver who wakes with no signal
 * gets the route that was next last night, and never yesterday's.
 */
export function rolledOver(answer: Today, date: string): Today {
  if (answer.date === date) return answer;
  const known = [answer.assignment, answer.nextAssignment].filter(route => route !== null);
  return {
    ...answer,
    date,
    assignment: known.find(route => route.date === date) ?? null,
    nextAssignment: known.find(route => route.date > date) ?? null,
    inspection: null,
    vanDefects: 0,
    absence: answer.absence && answer.absence.endDate >= date ? answer.absence : null,
  };
}
