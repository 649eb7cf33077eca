export const accountsMigration = /* sql */ `
create table companies (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  name text not null check (name <> ''),
  kind text not null check (kind in ('owner', 'manager'))
);
create unique index companies_name_key on companies (lower(name));

create table users (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  email text not null unique check (email = lower(btrim(email))),
  "passwordHash" text,
  role text check (role in ('owner', 'manager', 'flag', 'psc', 'staff')),
  "companyId" uuid references companies,
  "flagCode" text check ("flagCode" ~ '^[A-Z]{2}$'),
  active boolean not null default true,
  "invitationPending" boolean not null default true,
  "reminderDays" integer not null default 30 check ("reminderDays" between 1 and 365),
  "remindersOn" boolean not null default false,
  "publishMailOn" boolean not null default true,
  "weeklyMailOn" boolean not null default false,
  -- The Monday of the last week for which the weekly list was queued.
  "weeklyMailWeek" date,
  check (("companyId" is not null) = coalesce(role in ('owner', 'manager'), false)),
  check (("flagCode" is not null) = coalesce(role = 'flag', false))
);
create index on users ("companyId");

create table sessions (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users on delete cascade,
  "expiresAt" timestamptz not null
);
create index on sessions ("userId");

create table access_tokens (
  "tokenHash" text primary key,
  "sessionId" uuid not null references sessions on delete cascade,
  "expiresAt" timestamptz not null
);
create index on access_tokens ("sessionId");

create table refresh_tokens (
  "tokenHash" text primary key,
  "sessionId" uuid not null references sessions on delete cascade,
  "parentHash" text,
  "supersededAt" timestamptz
);
create index on refresh_tokens ("sessionId");

create table one_time_codes (
  "userId" uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('invitation', 'password_reset')),
  "codeHash" text not null,
  "expiresAt" timestamptz not null,
  "attemptCount" integer not null,
  primary key ("userId", purpose)
);

create table attempt_counters (
  key text primary key,
  "attemptCount" integer not null,
  "expiresAt" timestamptz not null
);
`;
