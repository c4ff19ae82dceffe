import {sql, type Db} from '../platform/db';

interface NewFleet {
  name: string;
  timezone: string;
  cameraIntegration: boolean;
  dispatchPhone?: string;
}

export function insertFleet(db: Db, fleet: NewFleet) {
  return db.one<{id: string; name: string}>(sql`
    insert into fleets (name, timezone, camera_integration, dispatch_phone)
    values (${fleet.name}, ${fleet.timezone}, ${fleet.cameraIntegration}, ${fleet.dispatchPhone})
    returning id, name`);
}
