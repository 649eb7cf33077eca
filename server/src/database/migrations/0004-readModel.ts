// These tables are derived from the register, and only the write path changes them.
export const readModelMigration = /* sql */ `
create table deadlines (
  "shipId" uuid not null,
  "shipName" text not null,
  kind text collate "C" not null,
  "itemId" uuid not null,
  title text not null,
  "dueDate" date not null,
  "windowStart" date,
  "windowEnd" date,
  "certificateStatus" text,
  "itemCount" integer not null,
  primary key ("shipId", "dueDate", "itemId", kind)
);
create index on deadlines ("dueDate", "itemId", kind)
  include ("shipId", "windowStart", "windowEnd", "certificateStatus");

create table fleet_ships (
  id uuid primary key references ships on delete cascade,
  revision text not null,
  name text not null,
  "imoNumber" text not null,
  "flagCode" text,
  "shipType" text,
  "classStatus" text,
  "earliestDueDate" date,
  windows json not null,
  "hasSuspendedCertificate" boolean not null,
  "hasExpiredCertificate" boolean not null,
  "endorsementDueDate" date,
  "openRecommendationCount" integer not null
);
create index on fleet_ships (lower(name), id);

-- A ship's status as every non-staff reader gets it.
create table ship_statuses (
  id uuid primary key references fleet_ships on delete cascade,
  "gzippedJson" bytea not null
);
alter table ship_statuses alter "gzippedJson" set storage external;
`;
