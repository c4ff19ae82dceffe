create table assignments (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  date date not null,
  route_code text not null,
  station text not null,
  shift_start time not null,
  -- A start worked out from a departure time gives way to any other; a stated one does not.
  start_from_departure boolean not null default false,
  wave text,
  van_id text,
  staging text,
  version integer not null default 1,
  updated_at timestamptz(3) not null,
  -- When the driver saw this version.
  seen_at timestamptz(3),
  -- The last version that went out by SMS.
  texted_version integer,
  unique (driver_id, date)
);

create index on assignments (fleet_id, date);
