import type {CalendarDate} from '@keelmark/core';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SignedOutRoutes = {
  SignIn: undefined;
  RequestCode: {email?: string} | undefined;
  EnterCode: {email?: string; isCodeSent?: boolean} | undefined;
};

export type HomeTabRoutes = {
  Fleet: undefined;
  DueDates: {from?: CalendarDate; to?: CalendarDate} | undefined;
  Admin: undefined;
  Settings: undefined;
};

export type ShipTabRoutes = {
  Overview: undefined;
  SurveyStatus: undefined;
  Certificates: undefined;
  Schedule: undefined;
  Recommendations: undefined;
  Endorsement: undefined;
  History: undefined;
  Checklists: undefined;
  Reports: undefined;
  Attachments: undefined;
};

export interface ShipTabProps {
  shipId: string;
}

/** A form edits the record `id`, or creates one when `id` is absent. */
type FormParams = {id?: string};
type ShipFormParams = FormParams & {shipId: string};
type SearchParams = {q?: string};
type LogParams = {shipId?: string; userId?: string};

export type AdminSection =
  'visits' | 'certificates' | 'surveys' | 'items' | 'recommendations' | 'documents';

export type AdminRoutes = {
  AdminShips: SearchParams | undefined;
  AdminCompanies: SearchParams | undefined;
  AdminUsers: SearchParams | undefined;
  AdminGrants: SearchParams | undefined;
  AdminDrafts: undefined;
  Import: undefined;
  AuditLog: LogParams | undefined;
  LookupLog: LogParams | undefined;
  AdminShip: {shipId: string};
  AdminShipRecords: {shipId: string; section: AdminSection};
  ShipAccess: {shipId: string};
  VisitEditor: {shipId: string; visitId: string};
  PublishVisit: {shipId: string; visitId: string};
  CompanyForm: FormParams | undefined;
  UserForm: FormParams | undefined;
  ShipForm: FormParams | undefined;
  GrantForm: Partial<ShipFormParams & {companyId: string}> | undefined;
  ClassForm: {shipId: string};
  CertificateForm: ShipFormParams & {visitId?: string; replacesId?: string};
  SurveyForm: ShipFormParams & {visitId?: string};
  ItemForm: ShipFormParams;
  RecommendationForm: ShipFormParams & {visitId?: string};
  VisitForm: ShipFormParams;
  OperationForm: ShipFormParams & {visitId: string};
  ChecklistForm: ShipFormParams & {visitId: string};
  DocumentForm: ShipFormParams & {visitId?: string; certificateId?: string};
};

export type SignedInRoutes = AdminRoutes & {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  FleetRecommendations: undefined;
  FleetForecast: undefined;
  ChangePassword: undefined;
  Ship: NavigatorScreenParams<ShipTabRoutes> & ShipTabProps;
  Certificate: {shipId: string; certificateId: string};
  PeriodicalSurvey: {shipId: string; surveyId: string};
  ContinuousItems: {shipId: string; surveyId: string; dueDate?: CalendarDate};
  Recommendation: {shipId: string; recommendationId: string};
  Visit: {shipId: string; visitId: string};
  Checklist: {shipId: string; checklistId: string};
  Document: {shipId: string; documentId: string};
  ShipForecast: {shipId: string};
  StatusReport: {shipId: string};
  VerifyCopy: {shipId: string};
  AddAttachment: {shipId: string};
  Attachment: {shipId: string; attachmentId: string};
  EditAttachment: {shipId: string; attachmentId: string};
};

export type AllRoutes = SignedOutRoutes & SignedInRoutes;

export type RouteProps<Name extends keyof AllRoutes> = Pick<
  NativeStackScreenProps<AllRoutes, Name>,
  'route'
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AllRoutes {}
  }
}
