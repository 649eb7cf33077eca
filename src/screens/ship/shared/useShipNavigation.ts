import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {SignedInRoutes} from '@routes/routeTypes';

import type {ShipTabName} from './shipTabs';

/** Opens the screens of one ship. */
export function useShipNavigation(shipId: string) {
  const navigation = useNavigation<NativeStackNavigationProp<SignedInRoutes>>();
  return {
    openTab: (screen: ShipTabName) => navigation.navigate('Ship', {shipId, screen}, {pop: true}),
    openCertificate: (certificateId: string) =>
      navigation.push('Certificate', {shipId, certificateId}),
    openSurvey: (surveyId: string) => navigation.push('PeriodicalSurvey', {shipId, surveyId}),
    openContinuousItems: (surveyId: string) =>
      navigation.push('ContinuousItems', {shipId, surveyId}),
    openRecommendation: (recommendationId: string) =>
      navigation.push('Recommendation', {shipId, recommendationId}),
    openVisit: (visitId: string) => navigation.push('Visit', {shipId, visitId}),
    openChecklist: (checklistId: string) => navigation.push('Checklist', {shipId, checklistId}),
    openStatusReport: () => navigation.push('StatusReport', {shipId}),
    openVerifyCopy: () => navigation.push('VerifyCopy', {shipId}),
    openConsole: () => navigation.navigate('AdminShip', {shipId}, {pop: true}),
    openDocument: (documentId: string) => navigation.push('Document', {shipId, documentId}),
  };
}
