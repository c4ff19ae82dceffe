create table bag_types (
  fleet_id uuid not null references fleets,
  key text not null default gen_random_uuid(),
  position integer generated always as identity,
  name text not null,
  description text,
  drawing text not null,
  retired_at timestamptz(3),
  primary key (fleet_id, key)
);

create unique index bag_type_name on bag_types (fleet_id, lower(name)) where retired_at is null;

create function add_first_bag_types() returns trigger language plpgsql as $$
begin
  insert into bag_types (fleet_id, key, name, description, drawing) values
    (new.id, 'standard', 'Standard tote', 'Zip top', 'tote'),
    (new.id, 'oversize', 'Oversize', 'Open top', 'open'),
    (new.id, 'insulated', 'Insulated', 'Chilled', 'cooler');
  return null;
end $$;

create trigger first_bag_types after insert on fleets
  for each row execute function add_first_bag_types();

create table bag_orders (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  client_id uuid not null,
  counts jsonb not null,
  -- Each type's name and drawing at the time, so that a rename can't change what was ordered.
  lines jsonb not null default '[]',
  note text,
  status text not null default 'Requested' check (status in ('Requested', 'Fulfilled')),
  cancelled_at timestamptz(3),
  fulfilled_at timestamptz(3),
  fulfiller_id uuid references people,
  fulfiller_note text,
  created_at timestamptz(3) not null,
  unique (driver_id, client_id),
  check (status = 'Requested' or cancelled_at is null)
);

create index on bag_orders (driver_id, created_at, id);
create index on bag_orders (fleet_id, created_at, id);
create index on bag_orders (fleet_id, created_at, id) where status = 'Requested' and cancelled_at is null;
create index on bag_orders (fleet_id, fulfilled_at, id) where status = 'Fulfilled';
