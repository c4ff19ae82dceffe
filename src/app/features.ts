import {account} from '@/features/account';
import {bagOrders} from '@/features/bag-orders';
import {changeLog} from '@/features/change-log';
import {connections} from '@/features/connections';
import {documents} from '@/features/documents';
import {fleet} from '@/features/fleet';
import {home} from '@/features/home';
import {imports} from '@/features/imports';
import {inspections} from '@/features/inspections';
import {linkKeys} from '@/features/link-keys';
import {messages} from '@/features/messages';
import {notifications} from '@/features/notifications';
import {outbox} from '@/features/outbox';
import {payroll} from '@/features/payroll';
import {people} from '@/features/people';
import {requests} from '@/features/requests';
import {roster} from '@/features/roster';
import {safety} from '@/features/safety';
import {scores} from '@/features/scores';
import {webhooks} from '@/features/webhooks';
import type {Feature} from '@/shared/navigation';

export const features: Feature[] = [
  account,
  bagOrders,
  changeLog,
  connections,
  documents,
  fleet,
  home,
  imports,
  inspections,
  linkKeys,
  messages,
  notifications,
  outbox,
  payroll,
  people,
  requests,
  roster,
  safety,
  scores,
  webhooks,
];

/** One part of every feature's manifest, merged. */
export function gather<Part extends 'screens' | 'tabs' | 'reviewPanels' | 'couriers'>(part: Part) {
  return features.reduce<NonNullable<Feature[Part]>>(
    (all, feature) => ({...all, ...feature[part]}),
    {},
  );
}
