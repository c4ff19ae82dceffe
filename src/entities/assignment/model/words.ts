import {timeInWords, type RouteDetails} from '@vanside/contract';

/** "CX142 · 9:50 AM · V-218". */
export const routeSummary = ({routeCode, shiftStart, vanId}: RouteDetails) =>
  [routeCode, timeInWords(shiftStart), vanId].filter(Boolean).join(' · ');
