-- A file between its preview and its apply.
create table import_uploads (
  id uuid primary key,
  fleet_id uuid not null references fleets,
  kind text not null,
  file_name text not null,
  content bytea not null,
  -- The options, columns and matches that staff chose in the preview.
  choices jsonb not null,
  expires_at timestamptz(3) not null
);

create table import_layouts (
  fleet_id uuid not null references fleets,
  kind text not null,
  columns jsonb not null,
  date_order text,
  primary key (fleet_id, kind)
);

create table import_matches (
  fleet_id uuid not null references fleets,
  -- The outside id, name or phone by which files know the driver.
  key text not null,
  driver_id uuid not null references people,
  primary key (fleet_id, key)
);

-- A file that a person applied, or a batch that a link key sent.
create table imports (
  id uuid primary key,
  fleet_id uuid not null references fleets,
  kind text not null,
  file_name text,
  person_id uuid references people,
  link_key_id uuid,
  counts jsonb not null,
  applied_at timestamptz(3) not null
);

create index on imports (fleet_id, applied_at, id);
create index on imports (fleet_id, kind, applied_at, id);

create table import_problems (
  import_id uuid not null references imports on delete cascade,
  fleet_id uuid not null references fleets,
  position integer not null,
  "row" integer not null,
  title text,
  problem text not null,
  driver_id uuid references people,
  primary key (import_id, position)
);

create index on import_problems (fleet_id);
