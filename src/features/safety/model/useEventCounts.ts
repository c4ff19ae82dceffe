import {routes} from '@vanside/contract';
import {useRead} from '@/shared/api';

export const useUnreviewedCount = () => useRead(routes.getSafetySummary).data?.unreviewedCount;

export const useDisputeCount = () => useRead(routes.countSafetyDisputes).data?.count;
