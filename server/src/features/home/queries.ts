import type {Today} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {formatInstantColumn, sql, type Db} from '../../platform/db';
import {assignmentJson, openDefectsOn} from '../assignments';

// An older event stays on the Safety tab, but no longer claims a place in the driver's morning.
const REVIEW_DAYS = 14;

/** One statement, since every driver of every fleet asks for this in the same hour. */
export function readToday(db: Db, {personId, fleetId}: Caller, date: string) {
  return db.one<Today>(sql`
    select today as date,
      (select ${assignmentJson} from assignments where driver_id = me and date = today) as assignment,
      (select ${assignmentJson} from assignments where driver_id = me and date > today
        order by date limit 1) as next_assignment,
      (select json_build_object('id', id, 'failCount', fail_count,
          'performedAt', ${formatInstantColumn('performed_at')})
        from inspections where driver_id = me and date = today) as inspection,
      coalesce((select ${openDefectsOn(fleetId, 'assignments.van_id')}
        from assignments where driver_id = me and date = today), 0) as van_defects,
      (select json_build_object('weekStart', week_start, 'overall', overall, 'tier', tier,
          'change', overall - (select overall from weekly_scores
            where driver_id = me and week_start = latest.week_start - 7))
        from weekly_scores latest where driver_id = me and overall is not null
        order by week_start desc limit 1) as score,
      (select json_build_object('count', count(*) over (), 'id', id, 'kind', kind, 'dueDate', due_date)
        from documents
        where driver_id = me and status = 'Pending' and declined_at is null and withdrawn_at is null
        order by due_date, created_at limit 1) as to_sign,
      (select json_build_object('count', count(*) over (), 'id', id)
        from safety_events
        where driver_id = me and reviewed_at is null and dismissed_at is null
          and occurred_at > today - ${REVIEW_DAYS}::integer
        order by occurred_at desc limit 1) as to_review,
      (select json_build_object('id', id, 'type', type, 'startDate', start_date, 'endDate', end_date)
        from absences where driver_id = me and end_date >= today
        order by start_date limit 1) as absence
    from (values (${personId}::uuid, ${date}::date)) asked(me, today)`);
}
