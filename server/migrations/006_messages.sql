-- Every send updates its thread. No index covers a column that changes, and pages keep spare
-- room, so that the update touches no index.
create table threads (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  kind text not null check (kind in ('Dispatch', 'HR')),
  last_seq integer not null default 0,
  last_sent_at timestamptz(3),
  awaiting_reply boolean not null default false,
  driver_read_seq integer not null default 0,
  driver_unread integer not null default 0,
  -- When this side was last notified of a message. Reading the thread clears it.
  driver_notified_at timestamptz(3),
  staff_read_seq integer not null default 0,
  staff_unread integer not null default 0,
  staff_notified_at timestamptz(3),
  unique (driver_id, kind)
) with (fillfactor = 70);

create index on threads (fleet_id, kind);

create function open_threads() returns trigger language plpgsql as $$
begin
  insert into threads (fleet_id, driver_id, kind)
  values (new.fleet_id, new.id, 'Dispatch'), (new.fleet_id, new.id, 'HR')
  on conflict do nothing;
  return null;
end $$;

create trigger open_threads after insert or update of role on people
  for each row when (new.role = 'Driver' and new.deleted_at is null) execute function open_threads();

create table announcements (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  kind text not null check (kind in ('Dispatch', 'HR')),
  sender_id uuid not null references people,
  client_id uuid not null,
  audience text not null check (audience in ('Everyone', 'Routed', 'Wave')),
  wave text,
  body text not null,
  sent_at timestamptz(3) not null,
  unique (sender_id, client_id)
);

create index on announcements (fleet_id, sent_at, id);

create table messages (
  id uuid not null default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  sender_id uuid not null references people,
  client_id uuid not null,
  body text not null,
  attachment_key uuid,
  announcement_id uuid references announcements,
  sent_at timestamptz(3) not null,
  primary key (thread_id, seq),
  constraint messages_sent_once unique (sender_id, client_id)
);

create index on messages (announcement_id) where announcement_id is not null;
