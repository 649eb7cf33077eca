import {calendarDateSchema} from '@keelmark/core';
import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';

import {setPendingLink} from '@store/sessionStore';

import type {AdminRoutes, AllRoutes} from './routeTypes';

const PREFIXES = ['keelmark://'];

function parseDate(text: string) {
  return calendarDateSchema.safeParse(text).data;
}

const ADMIN_LINKS: Record<keyof AdminRoutes, string> = {
  AdminShips: 'admin/ships',
  AdminCompanies: 'admin/companies',
  AdminUsers: 'admin/users',
  AdminGrants: 'admin/grants',
  AdminDrafts: 'admin/drafts',
  Import: 'admin/import',
  AuditLog: 'admin/changes',
  LookupLog: 'admin/lookups',
  AdminShip: 'admin/ships/:shipId',
  AdminShipRecords:
    'admin/ships/:shipId/:section(visits|certificates|surveys|items|recommendations|documents)',
  ShipAccess: 'admin/ships/:shipId/access',
  VisitEditor: 'admin/ships/:shipId/visits/:visitId',
  PublishVisit: 'admin/ships/:shipId/visits/:visitId/publish',
  CompanyForm: 'admin/company/:id?',
  UserForm: 'admin/user/:id?',
  ShipForm: 'admin/ship/:id?',
  GrantForm: 'admin/grant/:id?',
  ClassForm: 'admin/ships/:shipId/class',
  CertificateForm: 'admin/ships/:shipId/certificate/:id?',
  SurveyForm: 'admin/ships/:shipId/survey/:id?',
  ItemForm: 'admin/ships/:shipId/item/:id?',
  RecommendationForm: 'admin/ships/:shipId/recommendation/:id?',
  VisitForm: 'admin/ships/:shipId/visit/:id?',
  OperationForm: 'admin/ships/:shipId/visits/:visitId/operation/:id?',
  ChecklistForm: 'admin/ships/:shipId/visits/:visitId/checklist/:id?',
  DocumentForm: 'admin/ships/:shipId/document/:id?',
};

export const SIGNED_IN_LINKS: LinkingOptions<AllRoutes> = {
  prefixes: PREFIXES,
  config: {
    // Keeps Fleet under a linked screen, so that its back button has a destination.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Fleet: 'fleet',
          DueDates: {path: 'due', parse: {from: parseDate, to: parseDate}},
          Admin: 'admin',
          Settings: 'settings',
        },
      },
      ...ADMIN_LINKS,
      FleetRecommendations: 'recommendations',
      FleetForecast: 'due/forecast',
      ChangePassword: 'settings/password',
      Ship: {
        path: 'ships/:shipId',
        screens: {
          Overview: '',
          SurveyStatus: 'status',
          Certificates: 'certificates',
          Schedule: 'schedule',
          Recommendations: 'recommendations',
          Endorsement: 'endorsement',
          History: 'history',
          Checklists: 'checklists',
          Reports: 'reports',
          Attachments: 'attachments',
        },
      },
      Certificate: 'ships/:shipId/certificates/:certificateId',
      PeriodicalSurvey: 'ships/:shipId/surveys/:surveyId',
      ContinuousItems: {
        path: 'ships/:shipId/surveys/:surveyId/items',
        parse: {dueDate: parseDate},
      },
      Recommendation: 'ships/:shipId/recommendations/:recommendationId',
      Visit: 'ships/:shipId/history/:visitId',
      Checklist: 'ships/:shipId/checklists/:checklistId',
      Document: 'ships/:shipId/documents/:documentId',
      ShipForecast: 'ships/:shipId/forecast',
      StatusReport: 'ships/:shipId/status/report',
      VerifyCopy: 'ships/:shipId/verify',
      AddAttachment: 'ships/:shipId/attachments/new',
      Attachment: 'ships/:shipId/attachments/:attachmentId',
      EditAttachment: 'ships/:shipId/attachments/:attachmentId/edit',
    },
  },
};

export const SIGNED_OUT_LINKS: LinkingOptions<AllRoutes> = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: 'SignIn',
    screens: {SignIn: 'sign-in', RequestCode: 'forgot-password', EnterCode: 'code'},
  },
  getStateFromPath(path, config) {
    if (getStateFromPath(path, SIGNED_IN_LINKS.config)) {
      setPendingLink(path);
    }
    return getStateFromPath(path, config);
  },
};
