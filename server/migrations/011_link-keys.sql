-- A revoked key keeps its row, because the change log and the import history refer to it.
create table link_keys (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  name text not null,
  key_hash text not null unique,
  key_suffix text not null,
  scopes text[] not null,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3),
  revoked_at timestamptz(3)
);

create index on link_keys (fleet_id) where revoked_at is null;
