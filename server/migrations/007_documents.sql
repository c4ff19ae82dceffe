create table documents (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  issuer_id uuid not null references people,
  kind text not null check (kind in ('WriteUp', 'CorrectiveAction')),
  body text not null,
  goals text,
  due_date date,
  status text not null default 'Pending' check (status in ('Pending', 'Signed')),
  signature_key uuid references media,
  signed_at timestamptz(3),
  declined_at timestamptz(3),
  withdrawn_at timestamptz(3),
  created_at timestamptz(3) not null
);
