create table hr_requests (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  type text not null check (type in ('TimeOff', 'CallOut', 'Concern')),
  start_date date,
  end_date date,
  reason text not null,
  status text not null default 'Pending' check (status in ('Pending', 'Approved', 'Denied')),
  reviewer_id uuid references people,
  reviewer_comment text,
  cancelled_at timestamptz(3),
  created_at timestamptz(3) not null
);

-- Who is away on which days, and never why: all that dispatch and payroll may know of a request.
-- A call-out counts from the moment it is made, unless HR denies it.
create view absences as
select id, fleet_id, driver_id, type, status, start_date, coalesce(end_date, start_date) as end_date
from hr_requests
where cancelled_at is null
  and (type = 'TimeOff' and status = 'Approved' or type = 'CallOut' and status <> 'Denied');
