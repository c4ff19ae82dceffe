create table notifications (
  id uuid primary key default gen_random_uuid(),
  person_id uuid not null references people,
  kind text not null,
  title text not null,
  body text not null,
  subject text not null,
  -- A record's id, or a score's week_start.
  subject_id text,
  -- The person whom the text names. Deleting their account deletes the row.
  about_person_id uuid references people,
  created_at timestamptz(3) not null,
  -- When the push sender accepted it, so that a retried batch skips it.
  pushed_at timestamptz(3),
  read_at timestamptz(3)
);

create index on notifications (person_id, created_at, id);
create index on notifications (person_id, subject_id) where read_at is null;
