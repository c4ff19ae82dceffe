import {countOf} from '../core';
import {POINTS_POSSIBLE, pointsFor} from '../scores/formula';
import type {SafetyEventDetail} from './schemas';

type ScoredEvent = Pick<SafetyEventDetail, 'affectsScore' | 'dismissedAt' | 'score'>;

// A count from either source is fixed: it does not follow the week's events.
const FIXED_COUNT_ORIGINS = {
  imported: "came from the retailer's scorecard",
  typed: 'was entered by staff',
};

/** The event's current effect on its week's score, as a sentence for the driver or for staff. */
export function describeScoreEffect(
  {affectsScore, dismissedAt, score}: ScoredEvent,
  audience: 'driver' | 'staff',
): string {
  const scoreNoun = audience === 'driver' ? 'your score' : 'the score';

  if (!affectsScore) return `This event doesn't count toward ${scoreNoun}`;
  if (dismissedAt && score && score.safetySource !== 'counted') {
    const origin = FIXED_COUNT_ORIGINS[score.safetySource];
    return `Dismissed, but that week's count ${origin}, so ${scoreNoun} stays as it was`;
  }
  if (dismissedAt) return `Dismissed, so it doesn't count toward ${scoreNoun}`;
  if (!score) return "That week's score isn't out yet";
  if (score.safetyEvents === 0) return `No points came off ${scoreNoun} for safety`;

  const lostPoints = POINTS_POSSIBLE.safetyEvents - pointsFor('safetyEvents', score.safetyEvents);
  return `${countOf(score.safetyEvents, 'event')} took ${countOf(lostPoints, 'point')} off ${scoreNoun}`;
}

/** What dismissing the event would do to its week's score, as a sentence for staff. */
export function describeDismissalEffect({affectsScore, score}: ScoredEvent): string {
  if (!affectsScore) return "It doesn't count toward the score, so the score won't change.";
  if (!score || score.safetySource === 'counted') return "It won't count toward that week's score.";
  return `That week's count ${FIXED_COUNT_ORIGINS[score.safetySource]}, so the score won't change.`;
}
