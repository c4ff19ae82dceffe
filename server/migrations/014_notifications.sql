create table notifications (
  id uuid primary key default gen_random_uuid(),
  person_id uuid not null references people,
  kind text not null,
  title text not null,
  body text not null,
  subject text not null,
  subject_id uuid,
  -- Whom the text names, so that it goes when their account does.
  about_person_id uuid references people,
  created_at timestamptz(3) not null,
  read_at timestamptz(3)
);

create index on notifications (person_id, created_at, id);
