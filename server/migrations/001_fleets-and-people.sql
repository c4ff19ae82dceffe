-- Instants are stored to the millisecond, so that they survive a trip through JavaScript unchanged.

create extension if not exists unaccent;

create table fleets (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  camera_integration boolean not null default false,
  dispatch_phone text,
  text_unseen_routes boolean not null default true,
  payroll_url text,
  payroll_company_code text,
  payroll_leave_code text,
  payroll_leave_hours numeric not null default 8,
  lead_minutes integer,
  created_at timestamptz(3) not null default now()
);

-- A deleted person keeps a row, under a neutral name, for the records that outlive the account.
create table people (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  -- Set at the first sign-in.
  auth_sub text,
  name text not null,
  phone text unique,
  role text not null check (role in ('Driver', 'Dispatcher', 'HR')),
  active boolean not null default true,
  external_id text,
  payroll_id text,
  push_token text unique,
  notify_route boolean not null default true,
  notify_safety boolean not null default true,
  notify_hr boolean not null default true,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  unique (fleet_id, external_id),
  check (not active or (phone is not null and deleted_at is null))
);

create index on people (fleet_id, name, id);
create index on people (fleet_id, created_at, id);

-- Keyed hashes of a deleted account's outside id and number, so that no feed brings it back.
create table deleted_accounts (
  fleet_id uuid not null references fleets,
  mark text not null,
  primary key (fleet_id, mark)
);
