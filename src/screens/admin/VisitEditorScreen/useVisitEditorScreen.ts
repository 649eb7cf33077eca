import {useNavigation} from '@react-navigation/native';

import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {useDisclosure} from '@hooks/useDisclosure';
import {combineResources, selectResource} from '@infra/resourceState';
import type {AdminRoutes} from '@routes/routeTypes';
import {findById} from '@utils/lists';

import {ADMIN_SECTIONS} from '../shared/adminSections';
import {
  toCertificateRow,
  toChecklistRow,
  toDocumentRow,
  toOperationRow,
  toRecommendationRow,
  toSurveyRow,
} from '../shared/recordRows';
import {useRefreshOnMount} from '../shared/useRefreshOnMount';

export const VISIT_PARTS = [
  {name: 'operations', entity: 'operation', icon: 'clipboard-check', formRoute: 'OperationForm'},
  {name: 'certificates', ...ADMIN_SECTIONS.certificates},
  {name: 'surveys', ...ADMIN_SECTIONS.surveys},
  {name: 'recommendations', ...ADMIN_SECTIONS.recommendations},
  {
    name: 'checklists',
    entity: 'checklist',
    icon: 'checkbox-multiple-marked',
    formRoute: 'ChecklistForm',
  },
  {name: 'documents', ...ADMIN_SECTIONS.documents},
] as const;

export function useVisitEditorScreen({shipId, visitId}: AdminRoutes['VisitEditor']) {
  const navigation = useNavigation();
  const sections = combineResources(
    combineResources(useShipStatus(shipId), useShipList(shipId, 'surveys')),
    combineResources(useShipList(shipId, 'checklists'), useShipList(shipId, 'documents')),
  );
  useRefreshOnMount(sections);

  const resource = selectResource(sections, ([[status, visits], [checklists, documents]]) => {
    const visit = findById(visits, visitId);
    const isInVisit = (record: {visitId?: string | null}) => record.visitId === visitId;
    const certificates = status.certificates.filter(isInVisit);
    const rows = {
      operations: (visit?.operations ?? []).map(toOperationRow),
      certificates: certificates.map(toCertificateRow),
      surveys: status.periodicalSurveys.filter(isInVisit).map(toSurveyRow),
      recommendations: status.recommendations.filter(isInVisit).map(toRecommendationRow),
      checklists: checklists.filter(isInVisit).map(toChecklistRow),
      documents: documents
        .filter(document => isInVisit(document) || findById(certificates, document.certificateId))
        .map(toDocumentRow),
    };
    return visit && {visit, shipName: status.ship.name, rows};
  });

  return {
    resource,
    unpublishDialog: useDisclosure(),
    openForm: (formRoute: (typeof VISIT_PARTS)[number]['formRoute'], id?: string) =>
      navigation.navigate(formRoute, {shipId, visitId, id}),
    openDetails: () => navigation.navigate('VisitForm', {shipId, id: visitId}),
    openPreview: () => navigation.navigate('PublishVisit', {shipId, visitId}),
  };
}
