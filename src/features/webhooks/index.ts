import type {Feature} from '@/shared/navigation';

export const webhooks: Feature = {};
