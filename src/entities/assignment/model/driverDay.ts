import type {RouteDetails} from '@vanside/contract';

export interface DriverDay {
  driver: {id: string; name: string};
  date: string;
  route?: RouteDetails | null;
}

export type RoutedDay = DriverDay & {route: RouteDetails};
