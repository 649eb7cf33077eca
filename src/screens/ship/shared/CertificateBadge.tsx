import {getCertificateState, type CalendarDate, type Certificate} from '@keelmark/core';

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

export function CertificateBadge({certificate}: {certificate: Certificate}) {
  return <StateBadge state={getCertificateBadgeState(certificate, useToday())} />;
}
