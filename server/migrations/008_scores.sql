create table weekly_scores (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  week_start date not null,
  completion_pct numeric,
  on_time_pct numeric,
  packages_per_stop numeric,
  safety_events integer,
  -- Null until all four metrics are known; only then does the driver see the week.
  overall integer,
  tier text check (tier in ('Fantastic', 'Great', 'Fair', 'Poor')),
  unique (driver_id, week_start)
);

create index on weekly_scores (fleet_id, week_start);
