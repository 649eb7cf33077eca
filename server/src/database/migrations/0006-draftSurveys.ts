// A periodical survey may belong to a visit, and is a draft until that visit is published.
export const draftSurveysMigration = /* sql */ `
alter table periodical_surveys
  add "visitId" uuid,
  add foreign key ("visitId", "shipId") references visits (id, "shipId");
create index on periodical_surveys ("visitId") where "visitId" is not null;

drop view periodical_survey_view;
create view periodical_survey_view as
select s.*, s.name as label,
  exists (select from draft_visits v where v.id = s."visitId") as draft
from periodical_surveys s;
`;
