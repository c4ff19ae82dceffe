create table bag_orders (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  client_id uuid not null,
  counts jsonb not null,
  note text,
  status text not null default 'Requested' check (status in ('Requested', 'Fulfilled')),
  cancelled_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (driver_id, client_id)
);
