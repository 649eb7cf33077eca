import type {HttpClient} from '../../dev/support/httpClient';

/**
 * The link of every screen, by the demo login that opens it and by its directory's name.
 * `resolveLink` replaces each `:parameter` with a record of the demo fleet.
 */
export const SCREEN_LINKS = {
  signedOut: {SignIn: '/sign-in', RequestCode: '/forgot-password', EnterCode: '/code'},
  owner: {
    Fleet: '/fleet',
    DueDates: '/due',
    FleetForecast: '/due/forecast',
    FleetRecommendations: '/recommendations',
    Settings: '/settings',
    ChangePassword: '/settings/password',
    Overview: '/ships/:ship',
    SurveyStatus: '/ships/:ship/status',
    StatusReport: '/ships/:ship/status/report',
    Certificates: '/ships/:ship/certificates',
    Certificate: '/ships/:ship/certificates/:certificate',
    VerifyCopy: '/ships/:ship/verify',
    Schedule: '/ships/:ship/schedule',
    ShipForecast: '/ships/:ship/forecast',
    PeriodicalSurvey: '/ships/:ship/surveys/:survey',
    ContinuousItems: '/ships/:ship/surveys/:survey/items',
    Recommendations: '/ships/:ship/recommendations',
    Recommendation: '/ships/:ship/recommendations/:recommendation',
    Endorsement: '/ships/:ship/endorsement',
    History: '/ships/:ship/history',
    Visit: '/ships/:ship/history/:visit',
    Checklists: '/ships/:ship/checklists',
    Checklist: '/ships/:ship/checklists/:checklist',
    Reports: '/ships/:ship/reports',
    Document: '/ships/:ship/documents/:document',
    Attachments: '/ships/:ship/attachments',
    AddAttachment: '/ships/:ship/attachments/new',
    Attachment: '/ships/:ship/attachments/:attachment',
    EditAttachment: '/ships/:ship/attachments/:attachment/edit',
  },
  flag: {Fleet: '/fleet'},
  staff: {
    AdminHome: '/admin',
    AdminShips: '/admin/ships',
    AdminCompanies: '/admin/companies',
    AdminUsers: '/admin/users',
    AdminGrants: '/admin/grants',
    AdminDrafts: '/admin/drafts',
    AuditLog: '/admin/changes',
    LookupLog: '/admin/lookups',
    Import: '/admin/import',
    AdminShip: '/admin/ships/:ship',
    AdminShipRecords: '/admin/ships/:ship/certificates',
    ShipAccess: '/admin/ships/:ship/access',
    VisitEditor: '/admin/ships/:draftShip/visits/:draft',
    PublishVisit: '/admin/ships/:draftShip/visits/:draft/publish',
    CompanyForm: '/admin/company',
    UserForm: '/admin/user',
    ShipForm: '/admin/ship/:ship',
    GrantForm: '/admin/grant',
    ClassForm: '/admin/ships/:ship/class',
    CertificateForm: '/admin/ships/:ship/certificate/:certificate',
    SurveyForm: '/admin/ships/:ship/survey/:survey',
    ItemForm: '/admin/ships/:ship/item',
    RecommendationForm: '/admin/ships/:ship/recommendation/:recommendation',
    VisitForm: '/admin/ships/:ship/visit',
    OperationForm: '/admin/ships/:draftShip/visits/:draft/operation',
    ChecklistForm: '/admin/ships/:draftShip/visits/:draft/checklist',
    DocumentForm: '/admin/ships/:ship/document',
  },
};

export async function resolveLink(staff: HttpClient, link: string): Promise<string> {
  const getFirstItem = async (path: string) => (await staff.get(path)).items[0];
  const {id: shipId} = await getFirstItem('/ships?q=Aurora');
  const status = await staff.get(`/ships/${shipId}/status`);
  const attachments = await staff.get(`/ships/${shipId}/attachments`);
  const draft = await getFirstItem('/surveys/drafts');
  const ids = {
    ship: shipId,
    certificate: status.certificates[0].id,
    document: status.certificates[0].documentId,
    survey: status.continuousItems[0].surveyId,
    recommendation: status.recommendations[0].id,
    visit: status.lastVisit.id,
    checklist: (await getFirstItem(`/ships/${shipId}/checklists`)).id,
    attachment: attachments.items.find(item => item.companyId === status.ship.ownerCompanyId).id,
    draft: draft.id,
    draftShip: draft.shipId,
  };
  return link.replace(/:(\w+)/g, (_, name) => ids[name]);
}
