create table webhooks (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  url text not null,
  events text[] not null
);

create table webhook_deliveries (
  id uuid primary key default gen_random_uuid(),
  webhook_id uuid not null references webhooks on delete cascade,
  person_id uuid references people,
  type text not null,
  data jsonb not null,
  created_at timestamptz(3) not null
);
