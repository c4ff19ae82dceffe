create table hr_requests (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  client_id uuid,
  type text not null check (type in ('TimeOff', 'CallOut', 'Concern')),
  start_date date,
  end_date date,
  reason text not null,
  status text not null default 'Pending' check (status in ('Pending', 'Approved', 'Denied')),
  reviewer_id uuid references people,
  reviewer_comment text,
  decided_at timestamptz(3),
  cancelled_at timestamptz(3),
  created_at timestamptz(3) not null,
  -- HR's order of work: 2 for a waiting call-out, 1 for anything else waiting, 0 once settled.
  urgency smallint not null generated always as (
    case when status <> 'Pending' or cancelled_at is not null then 0 when type = 'CallOut' then 2 else 1 end
  ) stored,
  unique (driver_id, client_id)
);

create index on hr_requests (driver_id, created_at, id);
create index on hr_requests (fleet_id, created_at, id);
create index on hr_requests (fleet_id, urgency, created_at, id);
create index on hr_requests (fleet_id, coalesce(end_date, start_date));

-- Who is away on which days, and never why: all that dispatch and payroll may know of a request.
-- A call-out counts from the moment it is made, unless HR denies it.
create view absences as
select id, fleet_id, driver_id, type, status, start_date, coalesce(end_date, start_date) as end_date
from hr_requests
where cancelled_at is null
  and (type = 'TimeOff' and status = 'Approved' or type = 'CallOut' and status <> 'Denied');
