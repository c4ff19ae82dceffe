-- Ids and field names only, so that deleting an account leaves nothing to scrub here.
create table change_log (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  -- With neither, the operator acted.
  actor_id uuid references people,
  actor_key_id uuid references link_keys,
  action text not null,
  person_id uuid references people,
  key_id uuid references link_keys,
  fields text[] not null,
  role text,
  created_at timestamptz(3) not null
);

create index on change_log (fleet_id, created_at, id);
create index on change_log (person_id, created_at, id);
create index on change_log (fleet_id) where role = 'HR';
