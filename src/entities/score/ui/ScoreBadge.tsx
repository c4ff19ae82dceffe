import {tierOf} from '@vanside/contract';
import {Badge} from '@/components/ui/badge';
import {TIER_TONES} from '../model/tierTones';

/** An overall score in the colour of its tier. */
export function ScoreBadge({overall}: {overall: number}) {
  return <Badge label={String(overall)} tone={TIER_TONES[tierOf(overall)]} />;
}
