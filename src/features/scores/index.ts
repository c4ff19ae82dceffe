import {STAFF, routes} from '@vanside/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import {defineOfflinePages} from '@/shared/api';
import type {Feature} from '@/shared/navigation';
import {DriverScoreScreen} from './ui/DriverScoreScreen';
import {FleetWeekPanel} from './ui/FleetWeekPanel';
import {ScoreScreen} from './ui/ScoreScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Score: {weekStart?: string};
    DriverScore: {driverId: string; weekStart?: string};
  }
}

export const scores: Feature = {
  tabs: {Score: {component: ScoreScreen, icon: Gauge}},
  screens: {DriverScore: {component: DriverScoreScreen, roles: STAFF}},
  reviewPanels: {scores: {label: 'Scores', noun: 'score', component: FleetWeekPanel}},
  offlineQueries: [defineOfflinePages(routes.listScores)],
};
