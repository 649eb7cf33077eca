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
  DueDates: undefined;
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

export type SignedInRoutes = {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  FleetRecommendations: undefined;
  ChangePassword: undefined;
  Ship: NavigatorScreenParams<ShipTabRoutes> & ShipTabProps;
  Certificate: {shipId: string; certificateId: string};
  PeriodicalSurvey: {shipId: string; surveyId: string};
  ContinuousItems: {shipId: string; surveyId: string; dueDate?: CalendarDate};
  Recommendation: {shipId: string; recommendationId: string};
  Visit: {shipId: string; visitId: string};
  Checklist: {shipId: string; checklistId: string};
  Document: {shipId: string; documentId: string};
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
