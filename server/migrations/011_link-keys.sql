create table link_keys (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  name text not null,
  key_hash text not null unique,
  scopes text[] not null,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3),
  revoked_at timestamptz(3)
);
