import {getCertificateValidity, isCurrentCertificate, type Certificate} from '@keelmark/core';

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {useToday} from '@store/clockStore';

const GROUPS = ['current', 'draft', 'previous'] as const;

export function getCertificateGroup(certificate: Certificate): (typeof GROUPS)[number] {
  if (certificate.draft) {
    return 'draft';
  }
  return isCurrentCertificate(certificate) ? 'current' : 'previous';
}

/** Lists certificates by group. Within a group, those with a problem come first. */
export function useCertificatesScreen(shipId: string) {
  const today = useToday();
  const getGroupIndex = (certificate: Certificate) =>
    GROUPS.indexOf(getCertificateGroup(certificate));
  const isValid = (certificate: Certificate) =>
    getCertificateValidity(certificate, today) === 'valid';
  return selectResource(useShipStatus(shipId), ({certificates}) =>
    [...certificates].sort(
      (left, right) =>
        getGroupIndex(left) - getGroupIndex(right) ||
        Number(isValid(left)) - Number(isValid(right)),
    ),
  );
}
