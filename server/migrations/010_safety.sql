create table safety_events (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  external_id text not null,
  type text not null,
  occurred_at timestamptz(3) not null,
  -- The fleet's date at that instant.
  date date not null,
  severity text not null check (severity in ('Low', 'Medium', 'High')),
  -- False when the source says that the event has no impact on the scorecard.
  affects_score boolean not null default true,
  clip_key uuid references media,
  reviewed_at timestamptz(3),
  dismissed_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  unique (fleet_id, external_id)
);

create index on safety_events (fleet_id, date);
