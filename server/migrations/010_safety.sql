create table safety_events (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  external_id text not null,
  type text not null,
  description text,
  occurred_at timestamptz(3) not null,
  -- The fleet's date at that instant.
  date date not null,
  severity text not null check (severity in ('Low', 'Medium', 'High')),
  -- False when the source says that the event has no impact on the scorecard.
  affects_score boolean not null default true,
  clip_key uuid references media,
  -- The position of the event within its clip.
  clip_offset_seconds numeric,
  -- Set only while a download is pending, because a provider's URL carries a credential.
  clip_url text,
  -- Why the last download was abandoned.
  clip_error text,
  reviewed_at timestamptz(3),
  disputed_at timestamptz(3),
  dispute_reason text,
  upheld_at timestamptz(3),
  dismissed_at timestamptz(3),
  decider_id uuid references people,
  decision_comment text,
  state text not null generated always as (
    case
      when dismissed_at is not null then 'Dismissed'
      when upheld_at is not null then 'Upheld'
      when disputed_at is not null then 'Disputed'
      when reviewed_at is not null then 'Reviewed'
      else 'New'
    end) stored,
  created_at timestamptz(3) not null default now(),
  unique (fleet_id, external_id)
);

create index on safety_events (fleet_id, date);
create index on safety_events (driver_id, occurred_at, id);
create index on safety_events (fleet_id, occurred_at, id);
create index on safety_events (fleet_id, (state = 'Disputed'), occurred_at, id);
-- Without it, each delete from media scans this table for the foreign key.
create index on safety_events (clip_key) where clip_key is not null;
