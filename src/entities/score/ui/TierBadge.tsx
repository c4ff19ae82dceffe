import type {Tier} from '@vanside/contract';
import {Badge} from '@/components/ui/badge';
import {TIER_TONES} from '../model/tierTones';

export function TierBadge({tier}: {tier: Tier}) {
  return <Badge label={tier} tone={TIER_TONES[tier]} />;
}
