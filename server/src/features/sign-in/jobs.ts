import {DAY_MS, HOUR_MS} from '@vanside/contract';
import {sql} from '../../platform/db';
import type {Job} from '../../platform/jobs';

// An expired session still identifies its device, which gets a separate PIN allowance.
const EXPIRED_SESSION_RETENTION_MS = 180 * DAY_MS;

export const deleteExpiredSignInsJob: Job<unknown> = {
  name: 'delete-expired-sign-ins',
  schedule: '7 * * * *',
  async run(_payload, {db, clock}) {
    const now = clock();
    const getCutoff = (ageMs: number) => new Date(now.getTime() - ageMs);
    await db.run(sql`delete from sign_in_refusals where refused_at < ${getCutoff(HOUR_MS)}`);
    await db.run(sql`delete from pin_allowances where touched_at < ${getCutoff(DAY_MS)}`);
    await db.run(
      sql`delete from sessions where expires_at < ${getCutoff(EXPIRED_SESSION_RETENTION_MS)}`,
    );
    await db.run(sql`
      delete from token_pairs pair using sessions session
      where pair.session_id = session.id and session.expires_at < ${now}
        and pair.id <> session.current_pair_id
        and pair.parent_id is distinct from session.current_pair_id`);
  },
};
