create table documents (
  id uuid primary key default gen_random_uuid(),
  fleet_id uuid not null references fleets,
  driver_id uuid not null references people,
  issuer_id uuid not null references people,
  client_id uuid,
  kind text not null check (kind in ('WriteUp', 'CorrectiveAction')),
  body text not null,
  goals text,
  due_date date,
  status text not null default 'Pending' check (status in ('Pending', 'Signed')),
  comment text,
  signature_key uuid references media,
  -- The image's SHA-256 at signing, so that a later seal still vouches for the original image.
  signature_hash text,
  seal text,
  created_at timestamptz(3) not null,
  opened_at timestamptz(3),
  reminded_at timestamptz(3),
  declined_at timestamptz(3),
  withdrawn_at timestamptz(3),
  signed_at timestamptz(3),
  anonymised_at timestamptz(3),
  unique (issuer_id, client_id),
  check ((status = 'Signed') = (signed_at is not null)),
  check (signed_at is null or withdrawn_at is null)
);

create index on documents (driver_id, created_at, id);
create index on documents (fleet_id, created_at, id);
create index on documents (fleet_id, created_at, id) where status = 'Pending' and withdrawn_at is null;
create index on documents (signature_key);

create table document_trail (
  id bigint primary key generated always as identity,
  document_id uuid not null references documents on delete cascade,
  step text not null
    check (step in ('issued', 'opened', 'declined', 'withdrawn', 'signed', 'anonymised')),
  at timestamptz(3) not null,
  actor_id uuid references people,
  -- Copied from `sessions`, whose rows go at sign-out.
  sign_in_id uuid,
  signed_in_at timestamptz(3),
  reason text,
  previous_seal text,
  unique (document_id, step)
);

-- The rest keeps the record from changing, whatever program or person sends the statement.

create function account_is_deleted(person_id uuid) returns boolean
language sql stable
return exists (select from people where id = person_id and deleted_at is not null);

-- Whether `edited` is `original` with nothing done to it but passages replaced by [removed].
create function is_only_blanked(original text, edited text) returns boolean
language sql immutable
return coalesce(
  original like replace(regexp_replace(edited, '[\\%_]', '\\\&', 'g'), '[removed]', '_%'),
  original is null and edited is null
);

create function guard_document() returns trigger language plpgsql as $$
declare
  progress constant text[] :=
    '{opened_at, reminded_at, declined_at, withdrawn_at, signed_at, status, comment, signature_key, signature_hash, seal}';
  anonymising constant text[] := '{body, goals, comment, seal, anonymised_at}';
  is_allowed boolean;
begin
  if tg_op = 'TRUNCATE' then
    is_allowed := false;
  elsif tg_op = 'DELETE' then
    is_allowed := old.status = 'Pending' and account_is_deleted(old.driver_id);
  elsif old.status = 'Pending' then
    is_allowed := old.withdrawn_at is null and to_jsonb(new) - progress = to_jsonb(old) - progress;
  else
    is_allowed := account_is_deleted(old.driver_id)
      and old.anonymised_at is null and new.anonymised_at is not null
      and to_jsonb(new) - anonymising = to_jsonb(old) - anonymising
      and is_only_blanked(old.body, new.body)
      and is_only_blanked(old.goals, new.goals)
      and is_only_blanked(old.comment, new.comment)
      and exists (select from document_trail where document_id = old.id and previous_seal = old.seal);
  end if;

  if not is_allowed then
    raise integrity_constraint_violation using message = 'An issued document cannot be changed.';
  end if;
  return coalesce(new, old);
end $$;

create function guard_document_trail() returns trigger language plpgsql as $$
declare
  document documents;
  is_being_anonymised boolean;
  is_allowed boolean;
begin
  select * into document from documents where id = coalesce(old.document_id, new.document_id);
  is_being_anonymised := document.anonymised_at is null and account_is_deleted(document.driver_id);

  is_allowed := case tg_op
    when 'INSERT' then
      case new.step when 'anonymised' then is_being_anonymised else document.status = 'Pending' end
    when 'UPDATE' then is_being_anonymised
      and to_jsonb(new) - 'reason' = to_jsonb(old) - 'reason'
      and is_only_blanked(old.reason, new.reason)
    when 'DELETE' then document.id is null
  end;

  if is_allowed is not true then
    raise integrity_constraint_violation using message = 'A document''s trail cannot be changed.';
  end if;
  return coalesce(new, old);
end $$;

create trigger guard_rows before update or delete on documents
for each row execute function guard_document();

create trigger guard_table before truncate on documents
execute function guard_document();

create trigger guard_rows before insert or update or delete on document_trail
for each row execute function guard_document_trail();

create trigger guard_table before truncate on document_trail
execute function guard_document_trail();
