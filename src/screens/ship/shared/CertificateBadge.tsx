import {
  getCertificateState,
  isCurrentCertificate,
  type CalendarDate,
  type Certificate,
} from '@keelmark/core';

import {StateBadge} from '@components/StateBadge/StateBadge';
import type {BadgeState} from '@components/StateBadge/stateStyles';
import {useToday} from '@store/clockStore';

export function getCertificateBadgeState(
  certificate: Certificate,
  today: CalendarDate,
): BadgeState {
  if (certificate.draft) {
    return 'draft';
  }
  return certificate.replacedById
    ? 'replaced'
    : (getCertificateState(certificate, today) ?? 'no_expiry');
}

/** The expiry date to count the days to; null when the certificate is not in force. */
export function getCountdownDate(certificate: Certificate): CalendarDate | null {
  return isCurrentCertificate(certificate) && certificate.status === 'valid'
    ? certificate.expiryDate
    : null;
}

export function CertificateBadge({certificate}: {certificate: Certificate}) {
  return <StateBadge state={getCertificateBadgeState(certificate, useToday())} />;
}
