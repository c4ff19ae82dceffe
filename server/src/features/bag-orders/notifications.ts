import {bagsInWords, type BagOrder} from '@vanside/contract';
import type {Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import {notify, type Notice} from '../notifications';

// A reopened order also notifies, because its driver was already notified of the fulfilment.
const TITLES: Record<BagOrder['status'], string> = {
  Fulfilled: 'Your bags are ready',
  Requested: "Your bags aren't ready yet after all",
};

const buildNotice = ({id, status, lines}: BagOrder): Notice => ({
  kind: 'bag-order',
  title: TITLES[status],
  body: bagsInWords(lines),
  subject: 'bag-order',
  subjectId: id,
});

export async function notifyOrderChanges(tx: Db, fleetId: string, orders: BagOrder[], now: Date) {
  if (orders.length === 0) return;
  const notices = orders.map(order => ({...buildNotice(order), personId: order.driverId}));
  await notify(tx, notices, now);
  const driverIds = orders.map(({driverId}) => driverId);
  announceChange(tx, staffAnd(fleetId, driverIds), 'bag-orders');
}
