import type {Tier} from '@vanside/contract';
import type {Tone} from '@/components/ui/theme';

export const TIER_TONES = {
  Fantastic: 'good',
  Great: 'info',
  Fair: 'caution',
  Poor: 'danger',
} as const satisfies Record<Tier, Tone>;
