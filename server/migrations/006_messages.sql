create table threads (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  kind text not null check (kind in ('Dispatch', 'HR')),
  last_seq integer not null default 0,
  unique (driver_id, kind)
);

create table messages (
  id uuid not null default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  sender_id uuid not null references people,
  client_id uuid not null,
  body text not null,
  attachment_key uuid,
  sent_at timestamptz(3) not null,
  primary key (thread_id, seq),
  unique (thread_id, client_id)
);
