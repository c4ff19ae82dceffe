-- The signing secret is not stored: it is derived from the id and the server's SECRET.
create table webhooks (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  url text not null,
  events text[] not null,
  created_at timestamptz(3) not null default now()
);

create index on webhooks (fleet_id);

create table webhook_deliveries (
  id uuid primary key default gen_random_uuid(),
  webhook_id uuid not null references webhooks on delete cascade,
  -- Null for a test event.
  person_id uuid references people,
  type text not null,
  data jsonb not null,
  status text not null default 'pending' check (status in ('pending', 'delivered', 'failed')),
  attempt_count integer not null default 0,
  -- The index of the next retry delay. A manual resend resets it.
  retry_index integer not null default 0,
  -- The outcome of the latest attempt. Response bodies are never stored.
  response_status integer,
  error text,
  last_attempt_at timestamptz(3),
  -- Null on a pending delivery means that it is due now.
  next_attempt_at timestamptz(3),
  created_at timestamptz(3) not null
);

create index on webhook_deliveries (webhook_id, created_at, id);
create index on webhook_deliveries (webhook_id, last_attempt_at);
create index on webhook_deliveries (webhook_id, status) where status <> 'delivered';
create index on webhook_deliveries (person_id);
