create table inspections (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  client_id uuid not null,
  date date not null,
  -- Kept as typed, and compared in upper case.
  van_id text,
  odometer integer not null,
  items jsonb not null,
  fail_count integer not null,
  -- Follows `defects`, so that one index gives Reviews its order.
  has_open_defects boolean not null default false,
  location jsonb,
  performed_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (driver_id, date),
  unique (driver_id, client_id)
);

create index on inspections (fleet_id, date, performed_at, id);
create index on inspections (fleet_id, upper(van_id), date, performed_at, id);
create index on inspections (fleet_id, has_open_defects, performed_at, id) where fail_count > 0;

create table defects (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  inspection_id uuid not null references inspections,
  van_id text,
  item text not null,
  resolution text check (resolution in ('Repaired', 'NoRepairNeeded')),
  resolution_note text,
  resolver_id uuid references people,
  resolved_at timestamptz(3),
  unique (inspection_id, item)
);

create index on defects (fleet_id, upper(van_id)) where resolved_at is null;
create index on defects (fleet_id, upper(van_id), coalesce(resolved_at, 'infinity'));
