-- Each fleet's most recent payroll export, made by either a staff member or a link key.
create table latest_payroll_exports (
  fleet_id uuid primary key references fleets,
  person_id uuid references people,
  link_key_id uuid references link_keys,
  from_date date not null,
  to_date date not null,
  exported_at timestamptz(3) not null
);
