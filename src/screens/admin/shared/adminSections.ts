import type {IconName} from '@components/Icon/Icon';
import type {EditableEntity} from '@domain/admin/adminApi';
import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {combineResources, selectResource} from '@infra/resourceState';
import type {AdminRoutes, AdminSection} from '@routes/routeTypes';

import {
  toCertificateRow,
  toDocumentRow,
  toItemRow,
  toRecommendationRow,
  toSurveyRow,
  toVisitRow,
  type RecordRow,
} from './recordRows';

/** The kinds of record that staff manage on a ship, in order. */
export const ADMIN_SECTIONS = {
  visits: {entity: 'visit', icon: 'stamper', formRoute: 'VisitForm'},
  certificates: {entity: 'certificate', icon: 'certificate', formRoute: 'CertificateForm'},
  surveys: {entity: 'periodical_survey', icon: 'clipboard-pulse', formRoute: 'SurveyForm'},
  items: {entity: 'continuous_item', icon: 'cog-sync', formRoute: 'ItemForm'},
  recommendations: {
    entity: 'recommendation',
    icon: 'clipboard-alert',
    formRoute: 'RecommendationForm',
  },
  documents: {entity: 'document', icon: 'file-document', formRoute: 'DocumentForm'},
} as const satisfies Record<
  AdminSection,
  {entity: EditableEntity; icon: IconName; formRoute: keyof AdminRoutes}
>;

export const ADMIN_SECTION_NAMES = Object.keys(ADMIN_SECTIONS) as AdminSection[];

/** A ship's status, and the rows of each of its sections. */
export function useAdminSections(shipId: string) {
  const lists = combineResources(useShipList(shipId, 'surveys'), useShipList(shipId, 'documents'));
  return selectResource(
    combineResources(useShipStatus(shipId), lists),
    ([status, [visits, documents]]) => {
      const rows: Record<AdminSection, RecordRow[]> = {
        visits: visits.map(toVisitRow),
        certificates: status.certificates.map(toCertificateRow),
        surveys: status.periodicalSurveys.map(toSurveyRow),
        items: status.continuousItems.map(toItemRow),
        recommendations: status.recommendations.map(toRecommendationRow),
        documents: documents.map(toDocumentRow),
      };
      return {status, rows};
    },
  );
}
