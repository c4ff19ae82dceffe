create table media (
  key uuid primary key,
  fleet_id uuid not null references fleets,
  uploader_id uuid references people,
  content_type text not null,
  -- Once attached, these two decide who may read the file.
  purpose text check (purpose in ('inspection', 'dispatch-thread', 'hr-thread', 'signature', 'clip')),
  driver_id uuid references people,
  created_at timestamptz(3) not null,
  check ((purpose is null) = (driver_id is null))
);

create index on media (driver_id);
create index on media (created_at) where purpose is null;
