import type {SafetyEvent} from './schemas';

type Timestamps = Pick<SafetyEvent, 'reviewedAt' | 'disputedAt' | 'dismissedAt'>;

export const canReviewSafetyEvent = ({reviewedAt, dismissedAt}: Timestamps) =>
  !reviewedAt && !dismissedAt;

/** Reviewing is not agreeing, so a reviewed event can still be disputed, once. */
export const canDisputeSafetyEvent = ({disputedAt, dismissedAt}: Timestamps) =>
  !disputedAt && !dismissedAt;
