import type {Role} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import type {ComponentType, ReactNode} from 'react';
import type {OfflineQuery} from '@/shared/api';
import type {Session} from '@/shared/auth';
import type {Device} from '@/shared/device';
import type {Couriers} from '@/shared/outbox';
import type {ReviewPanelName, ScreenName, ScreenProps, TabName} from './screens';

export interface Tab<Name extends TabName = TabName> {
  component: (params: ScreenProps<Name>) => ReactNode;
  icon: LucideIcon;
  /** How many things wait behind the tab. */
  useCount?(): number | undefined;
}

export interface ReviewPanel {
  /** On its chip: "Bag orders". */
  label: string;
  /** One of what it counts, for the header: "bag order". */
  noun: string;
  /** Fills the screen below the chips. */
  component: ComponentType;
  useCount?(): number | undefined;
}

/** All that a feature adds to the app. */
export interface Feature {
  screens?: {
    [Name in ScreenName]?: {
      component: (params: ScreenProps<Name>) => ReactNode;
      roles: readonly Role[];
    };
  };
  tabs?: {[Name in TabName]?: Tab<Name>};
  reviewPanels?: {[Name in ReviewPanelName]?: ReviewPanel};
  couriers?: Couriers;
  /** Kept current on a driver's phone, in the background too, for reading offline. */
  offlineQueries?: OfflineQuery[];
  /** Mounted beside the screens for as long as someone is signed in. */
  WhileSignedIn?: ComponentType;
  /** Runs when the phone wakes the app in the background, possibly with nothing mounted. */
  syncInBackground?(session: Session, device: Device): Promise<void>;
}
