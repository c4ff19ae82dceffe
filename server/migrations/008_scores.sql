create table weekly_scores (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  week_start date not null,
  completion_pct numeric,
  on_time_pct numeric,
  packages_per_stop numeric,
  safety_events integer,
  -- Only a counted figure follows the week's safety events.
  safety_source text default 'imported' check (safety_source in ('imported', 'typed', 'counted')),
  -- Null until all four metrics are known; only then does the driver see the week.
  overall integer,
  tier text check (tier in ('Fantastic', 'Great', 'Fair', 'Poor')),
  revised_at timestamptz(3),
  revised_from integer,
  unique (driver_id, week_start)
);

create index on weekly_scores (fleet_id, week_start, driver_id);

-- Weeks of which staff said that they had no safety events, as opposed to none imported yet.
create table eventless_weeks (
  fleet_id uuid not null references fleets,
  week_start date not null,
  primary key (fleet_id, week_start)
);
