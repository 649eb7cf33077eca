// One view per entity, with the fields of its API schema. Each also has "id", "shipId", "draft"
// and "label", on which access control and the audit log rely.
export const recordViewsMigration = /* sql */ `
create view draft_visits as select id from visits where "publishedAt" is null;

create view company_view as
select c.*, null::uuid as "shipId", false as draft, c.name as label from companies c;

create view user_view as
select u.id, u.version, u.email, u.role, u."companyId", c.name as "companyName", u."flagCode",
  u.active, u."invitationPending", u."reminderDays", u."remindersOn",
  u."publishMailOn", u."weeklyMailOn",
  null::uuid as "shipId", false as draft, u.email as label
from users u left join companies c on c.id = u."companyId";

create view grant_view as
select g.*, s.name as "shipName", u.email as "userEmail", c.name as "companyName",
  coalesce(g."companyId", u."companyId") as "granteeCompanyId",
  false as draft, coalesce(c.name, u.email) as label
from grants g
  join ships s on s.id = g."shipId"
  left join users u on u.id = g."userId"
  left join companies c on c.id = g."companyId";

create view ship_view as
select s.*, o.name as "ownerCompanyName", m.name as "managerCompanyName",
  s.id as "shipId", false as draft, s.name as label
from ships s
  left join companies o on o.id = s."ownerCompanyId"
  left join companies m on m.id = s."managerCompanyId";

create view class_record_view as
select c.*, c.id as "shipId", false as draft, coalesce(c.notation, 'Class') as label,
  to_json(array(
    select json_build_object('id', h.id, 'status', h.status, 'date', h.date, 'reason', h.reason)
    from class_status_changes h where h."shipId" = c.id order by h."createdAt" desc
  )) as "statusChanges"
from class_records c;

create view certificate_view as
select c.*, c.title as label,
  exists (select from draft_visits v where v.id = c."visitId") as draft,
  (
    select r.id from certificates r
    where r."replacesId" = c.id and not exists (select from draft_visits v where v.id = r."visitId")
  ) as "replacedById",
  -- The copy that went live last. No copy goes live before its certificate does.
  (
    select d.id from documents d
      left join visits v on v.id = d."visitId"
      left join visits issuing on issuing.id = c."visitId"
    where d."certificateId" = c.id
      and (d."visitId" is null or v."publishedAt" is not null or d."visitId" = c."visitId")
    order by greatest(d."createdAt", v."publishedAt", issuing."publishedAt") desc, d."createdAt" desc
    limit 1
  ) as "documentId"
from certificates c;

create view periodical_survey_view as
select s.*, false as draft, s.name as label from periodical_surveys s;

create view continuous_item_view as
select i.*, false as draft, i.code || ' ' || i.description as label from continuous_items i;

create view recommendation_view as
select r.*, r.number as label,
  exists (select from draft_visits v where v.id = r."visitId") as draft
from recommendations r;

create view operation_view as
select o.*, o.description as label,
  exists (select from draft_visits v where v.id = o."visitId") as draft,
  (select name from periodical_surveys where id = o."surveyId") as "surveyName",
  (select code from continuous_items where id = o."continuousItemId") as "continuousItemCode",
  (select title from certificates where id = o."certificateId") as "certificateTitle",
  (select number from recommendations where id = o."recommendationId") as "recommendationNumber"
from operations o;

create view visit_view as
select v.*, v."publishedAt" is not null as published, v."publishedAt" is null as draft,
  v.port || ', ' || to_char(v.date, 'FMDD Mon YYYY') as label,
  to_json(array(
    select to_jsonb(o) - '{shipId, position, label, draft}'::text[]
    from operation_view o where o."visitId" = v.id order by o.position
  )) as operations
from visits v;

create view checklist_view as
select c.*, v.date as "visitDate", v.port as "visitPort", v."publishedAt" is null as draft,
  c.title as label
from checklists c join visits v on v.id = c."visitId";

create view document_view as
select d.*, v.date as "visitDate", v.port as "visitPort", d.title as label, state.draft,
  coalesce(not state.draft and c."documentId" <> d.id, false) as superseded
from documents d
  left join visits v on v.id = d."visitId"
  left join lateral (
    select draft, "documentId" from certificate_view where id = d."certificateId" limit 1
  ) c on true
  cross join lateral (
    select (v.id is not null and v."publishedAt" is null) or coalesce(c.draft, false) as draft
  ) state;

create view attachment_view as
select a.*, c.name as "companyName", false as draft, a.title as label
from attachments a join companies c on c.id = a."companyId";
`;
