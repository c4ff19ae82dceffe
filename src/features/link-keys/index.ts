import type {Feature} from '@/shared/navigation';

export const linkKeys: Feature = {};
