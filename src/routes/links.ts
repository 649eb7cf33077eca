import {calendarDateSchema} from '@keelmark/core';
import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';

import {setPendingLink} from '@store/sessionStore';

import type {AllRoutes} from './routeTypes';

const PREFIXES = ['keelmark://'];

export const SIGNED_IN_LINKS: LinkingOptions<AllRoutes> = {
  prefixes: PREFIXES,
  config: {
    // Keeps Fleet under a linked screen, so that its back button has a destination.
    initialRouteName: 'Home',
    screens: {
      Home: {screens: {Fleet: 'fleet', DueDates: 'due', Settings: 'settings'}},
      FleetRecommendations: 'recommendations',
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
        parse: {dueDate: (text: string) => calendarDateSchema.safeParse(text).data},
      },
      Recommendation: 'ships/:shipId/recommendations/:recommendationId',
      Visit: 'ships/:shipId/history/:visitId',
      Checklist: 'ships/:shipId/checklists/:checklistId',
      Document: 'ships/:shipId/documents/:documentId',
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
