create table sessions (
  id uuid primary key,
  person_id uuid not null references people,
  -- The newest pair that the phone is known to hold. It and its successors may refresh.
  current_pair_id uuid not null,
  -- What this phone registered, so that signing out here leaves another phone's token alone.
  push_token text,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);

create index on sessions (person_id);
create index on sessions (expires_at);

create table token_pairs (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_id uuid,
  access_hash text not null unique,
  refresh_hash text not null unique,
  access_expires_at timestamptz(3) not null
);

create index on token_pairs (session_id);

-- Every number that asks for a code gets a row, whether or not it has an account.
create table pin_allowances (
  phone_hash text not null,
  -- Empty for the number's shared allowance, or the id of the sign-in that a known phone showed.
  holder text not null,
  state jsonb not null,
  touched_at timestamptz(3) not null,
  primary key (phone_hash, holder)
);

create table sign_in_refusals (
  address_hash text not null,
  refused_at timestamptz(3) not null
);
