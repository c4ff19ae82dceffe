import type {Assignment} from '@vanside/contract';
import {buildRouteNotices} from '../../server/src/features/assignments/notifications';
import {notify} from '../../server/src/features/notifications';
import {sql} from '../../server/src/platform/db';
import {dateIn} from '../../server/src/platform/fleet-time';
import type {DemoSeed} from './fleet';

/** The other seeds raise their own notifications, except routes, which are inserted in bulk. */
export const seedNotifications: DemoSeed = async (fleet, {db}) => {
  const {personId} = fleet.star;
  const unannouncedRoutes = await db.all<Assignment>(sql`
    select * from assignments
    where driver_id = ${personId} and updated_at > ${fleet.at(-2, '00:00')} and not exists (
      select from notifications
      where person_id = ${personId} and kind = 'route' and created_at >= assignments.updated_at)`);
  for (const assignment of unannouncedRoutes) {
    const assignedAt = new Date(assignment.updatedAt);
    const assignedOn = dateIn(fleet.timezone, assignedAt);
    await notify(db, buildRouteNotices([{status: 'new', assignment}], assignedOn), assignedAt);
  }

  await db.run(sql`
    update notifications set read_at = created_at
    where read_at is null and created_at < ${fleet.at(-1, '12:00')}
      and person_id in (select id from people where fleet_id = ${fleet.fleetId})`);
};
