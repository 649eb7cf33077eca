// Log rows outlive the ships that they mention, so "shipId" has no foreign key.
export const logsMigration = /* sql */ `
create table lookup_log (
  id bigint generated always as identity primary key,
  "createdAt" timestamptz not null default now(),
  "userId" uuid not null references users,
  "shipId" uuid,
  "imoNumber" text not null,
  outcome text not null check (outcome in ('found', 'not_found', 'invalid', 'rate_limited')),
  check ((outcome = 'found') = ("shipId" is not null))
);
create index on lookup_log ("userId", "createdAt");
create index on lookup_log ("shipId", id);

-- The latest successful lookup of a ship by a port state control officer.
create table inspections (
  "userId" uuid not null references users on delete cascade,
  "shipId" uuid not null references ships on delete cascade,
  "lookedUpAt" timestamptz not null,
  "expiresAt" timestamptz not null,
  primary key ("userId", "shipId")
);

create table audit_log (
  id bigint generated always as identity primary key,
  "createdAt" timestamptz not null default now(),
  "userId" uuid references users,
  "shipId" uuid,
  action text not null
    check (action in ('create', 'update', 'delete', 'publish', 'unpublish', 'invite')),
  entity text not null,
  "entityId" uuid not null,
  "entityLabel" text not null,
  before json,
  after json,
  reason text
);
create index on audit_log ("userId", id);
create index on audit_log ("shipId", id);
create index on audit_log ("entityId");

-- What imports last wrote to a record. "recordId" has no foreign key, so that an import can tell
-- a deleted record from a new one.
create table import_baselines (
  entity text collate "C" not null,
  "shipId" uuid not null,
  "recordId" uuid not null,
  "naturalKey" text not null,
  fields json not null,
  primary key ("shipId", entity, "recordId")
);

create unlogged table import_progress (
  id uuid primary key,
  "processedRowCount" integer not null,
  "rowCount" integer not null
);

create function reject_log_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only; % is not allowed', tg_table_name, tg_op;
end $$;

create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function reject_log_change();
create trigger append_only before update or delete or truncate on lookup_log
  for each statement execute function reject_log_change();
`;
