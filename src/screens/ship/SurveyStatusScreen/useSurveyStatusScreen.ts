import {getCertificateValidity, groupBy, isCurrentCertificate} from '@keelmark/core';

import type {BadgeState} from '@components/StateBadge/stateStyles';
import {isOpenItem} from '@domain/ship/shipSections';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {useToday} from '@store/clockStore';

import {getCertificateBadgeState} from '../shared/CertificateBadge';

const STATE_ORDER: BadgeState[] = [
  'suspended',
  'expired',
  'overdue',
  'in_window',
  'due_soon',
  'ok',
  'no_expiry',
  'withdrawn',
];

export function useSurveyStatusScreen(shipId: string) {
  const today = useToday();
  return selectResource(useShipStatus(shipId), status => {
    const counted = status.certificates.filter(({draft, replacedById}) => !draft && !replacedById);
    const certificatesByState = groupBy(counted, certificate =>
      getCertificateBadgeState(certificate, today),
    );
    const surveyIdsWithItems = new Set(status.continuousItems.map(({surveyId}) => surveyId));
    return {
      ...status,
      certificateCounts: STATE_ORDER.map(state => ({
        state,
        count: certificatesByState.get(state)?.length ?? 0,
      })).filter(({count}) => count > 0),
      continuousSurveys: status.periodicalSurveys.filter(({id}) => surveyIdsWithItems.has(id)),
      openItems: status.recommendations.filter(isOpenItem),
      invalidCertificates: counted
        .filter(isCurrentCertificate)
        .map(certificate => ({
          ...certificate,
          validity: getCertificateValidity(certificate, today),
        }))
        .filter(({validity}) => validity !== 'valid'),
    };
  });
}
