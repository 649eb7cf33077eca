// Composite foreign keys that include "shipId" keep every reference within one ship.
export const registerMigration = /* sql */ `
create function is_window(first_day date, last_day date) returns boolean
  language sql immutable
  return (first_day is null) = (last_day is null) and coalesce(first_day <= last_day, true);

create table ships (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "imoNumber" text not null unique check ("imoNumber" ~ '^[0-9]{7}$'),
  name text not null check (name <> ''),
  "callSign" text,
  "flagCode" text check ("flagCode" ~ '^[A-Z]{2}$'),
  "portOfRegistry" text,
  "grossTonnage" integer check ("grossTonnage" >= 0),
  deadweight integer check (deadweight >= 0),
  "buildYear" integer check ("buildYear" between 1800 and 2200),
  yard text,
  "shipType" text,
  "ownerCompanyId" uuid references companies,
  "managerCompanyId" uuid references companies
);
create index on ships (lower(name));
create index on ships ("flagCode") include (id);
create index on ships ("ownerCompanyId");
create index on ships ("managerCompanyId");

create table class_records (
  id uuid primary key references ships on delete cascade,
  version integer not null default 1,
  notation text,
  status text not null check (status in ('in_class', 'suspended', 'withdrawn')),
  "classEntryDate" date
);

create table class_status_changes (
  id uuid primary key default gen_random_uuid(),
  "shipId" uuid not null references class_records on delete cascade,
  status text not null check (status in ('in_class', 'suspended', 'withdrawn')),
  date date not null default current_date,
  reason text,
  "createdAt" timestamptz not null default clock_timestamp()
);
create index on class_status_changes ("shipId");

create table grants (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships on delete cascade,
  "userId" uuid references users on delete cascade,
  "companyId" uuid references companies,
  "grantedAt" timestamptz not null default now(),
  "expiresOn" date,
  check (num_nonnulls("userId", "companyId") = 1),
  constraint "grants_userId_shipId_key" unique ("userId", "shipId") include ("expiresOn"),
  constraint "grants_companyId_shipId_key" unique ("companyId", "shipId") include ("expiresOn")
);
create index on grants ("shipId");

create table visits (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships,
  date date not null,
  port text not null check (port <> ''),
  "surveyorCode" text,
  "publishedAt" timestamptz,
  "appliedChanges" jsonb not null default '[]',
  unique ("shipId", id)
);
create index on visits ("shipId", date, "publishedAt");
create index visits_drafts_idx on visits (id) where "publishedAt" is null;

create table certificates (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships,
  title text not null check (title <> ''),
  kind text not null check (kind in ('class', 'statutory')),
  "issueDate" date not null,
  "expiryDate" date,
  "lastEndorsedDate" date,
  "windowStart" date,
  "windowEnd" date,
  status text not null default 'valid'
    check (status in ('valid', 'suspended', 'withdrawn', 'expired')),
  "visitId" uuid,
  "replacesId" uuid check ("replacesId" <> id),
  check (is_window("windowStart", "windowEnd")),
  unique ("shipId", id),
  foreign key ("visitId", "shipId") references visits (id, "shipId"),
  foreign key ("replacesId", "shipId") references certificates (id, "shipId")
);
create unique index "certificates_replacesId_key" on certificates ("replacesId")
  where "replacesId" is not null;
create index on certificates ("visitId") where "visitId" is not null;

create table periodical_surveys (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships,
  name text not null check (name <> ''),
  "lastDate" date,
  "dueDate" date,
  "windowStart" date,
  "windowEnd" date,
  continuous boolean not null default false,
  "cycleKind" text check ("cycleKind" in (
    'annual', 'class_intermediate', 'statutory_intermediate', 'audit_intermediate', 'renewal',
    'bottom'
  )),
  "certificateId" uuid,
  check (is_window("windowStart", "windowEnd")),
  unique ("shipId", id),
  foreign key ("certificateId", "shipId") references certificates (id, "shipId")
);

create table continuous_items (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null,
  "surveyId" uuid not null,
  code text not null check (code <> ''),
  description text not null,
  "lastCreditedDate" date,
  "dueDate" date not null,
  unique ("surveyId", code),
  unique ("shipId", id),
  foreign key ("surveyId", "shipId") references periodical_surveys (id, "shipId")
);

create table recommendations (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships,
  number text not null check (number <> ''),
  kind text not null check (kind in ('recommendation', 'memorandum')),
  text text not null,
  "imposedDate" date not null,
  "dueDate" date constraint recommendations_due_check check ("dueDate" >= "imposedDate"),
  status text not null default 'open' check (status in ('open', 'cleared')),
  "clearedDate" date check ("clearedDate" >= "imposedDate"),
  "visitId" uuid,
  check (status = 'cleared' or "clearedDate" is null),
  unique ("shipId", kind, number),
  unique ("shipId", id),
  foreign key ("visitId", "shipId") references visits (id, "shipId")
);
create index on recommendations ("visitId") where "visitId" is not null;
create index recommendations_open_idx on recommendations (coalesce("dueDate", '9999-12-31'), id)
  where kind = 'recommendation' and status = 'open';

create table operations (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  position bigint generated always as identity,
  "shipId" uuid not null,
  "visitId" uuid not null,
  description text not null check (description <> ''),
  result text not null check (result in ('completed', 'partial', 'postponed')),
  "surveyId" uuid,
  "continuousItemId" uuid,
  "certificateId" uuid,
  "recommendationId" uuid,
  "nextDueDate" date,
  "nextWindowStart" date,
  "nextWindowEnd" date,
  check (is_window("nextWindowStart", "nextWindowEnd")),
  foreign key ("visitId", "shipId") references visits (id, "shipId"),
  foreign key ("surveyId", "shipId") references periodical_surveys (id, "shipId"),
  foreign key ("continuousItemId", "shipId") references continuous_items (id, "shipId"),
  foreign key ("certificateId", "shipId") references certificates (id, "shipId"),
  foreign key ("recommendationId", "shipId") references recommendations (id, "shipId")
);
create index on operations ("visitId");
create index on operations ("shipId");

-- The items of a checklist are only ever read and replaced as a whole list.
create table checklists (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null,
  "visitId" uuid not null,
  title text not null check (title <> ''),
  items jsonb not null check (
    jsonb_typeof(items) = 'array'
    and not items @? '$[*] ? (!(@.question != "" && @.answer like_regex "^(yes|no|na)$"))'
  ),
  foreign key ("visitId", "shipId") references visits (id, "shipId")
);
create index on checklists ("shipId");

create table documents (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships,
  "visitId" uuid,
  "certificateId" uuid,
  kind text not null check (kind in ('certificate_copy', 'narrative_report', 'other')),
  title text not null check (title <> ''),
  "fileKey" text unique,
  text text,
  mime text not null check (mime in ('application/pdf', 'text/markdown')),
  "sizeBytes" integer not null check ("sizeBytes" > 0),
  sha256 text not null check (sha256 ~ '^[0-9a-f]{64}$'),
  "createdAt" timestamptz not null default clock_timestamp(),
  check (num_nonnulls("fileKey", text) = 1),
  foreign key ("visitId", "shipId") references visits (id, "shipId"),
  foreign key ("certificateId", "shipId") references certificates (id, "shipId")
);
create index on documents ("shipId");
create index on documents ("certificateId") where "certificateId" is not null;
create index on documents (sha256);

create table attachments (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  "shipId" uuid not null references ships,
  "companyId" uuid not null references companies,
  title text not null check (char_length(title) between 1 and 120),
  category text not null default 'general'
    check (category in ('general', 'crew', 'technical', 'commercial')),
  note text,
  "fileKey" text not null unique,
  mime text not null check (mime in ('application/pdf', 'image/jpeg', 'image/png')),
  "sizeBytes" integer not null check ("sizeBytes" > 0),
  sha256 text not null check (sha256 ~ '^[0-9a-f]{64}$'),
  "uploadedBy" uuid not null references users,
  "createdAt" timestamptz not null default now(),
  "updatedAt" timestamptz not null default now()
);
create index on attachments ("shipId", "companyId");
`;
