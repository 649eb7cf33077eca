import type {Certificate} from '../schemas/certificate';
import type {ShipDocument} from '../schemas/document';
import type {CalendarDate} from './calendarDate';
import {getCertificateState} from './dueState';
import {isEndorsementMissed} from './shipSummary';

export type CertificateValidity =
  'valid' | 'replaced' | 'suspended' | 'withdrawn' | 'out_of_date' | 'unendorsed';

/** Whether a copy of `certificate` can be relied on at `today` and, if not, the main reason. */
export function getCertificateValidity(
  certificate: Certificate,
  today: CalendarDate,
): CertificateValidity {
  const state = getCertificateState(certificate, today);
  if (certificate.replacedById) {
    return 'replaced';
  }
  if (state === 'suspended' || state === 'withdrawn') {
    return state;
  }
  if (state === 'expired' || state === 'overdue') {
    return 'out_of_date';
  }
  return isEndorsementMissed(certificate, today) ? 'unendorsed' : 'valid';
}

/** Finds the published document with this hash. Of several, a certificate's current copy wins. */
export function findMatchingDocument(
  documents: readonly ShipDocument[],
  sha256: string,
): ShipDocument | undefined {
  return documents
    .filter(document => document.sha256 === sha256 && !document.draft)
    .sort(
      (left, right) =>
        Number(left.certificateId === null) - Number(right.certificateId === null) ||
        Number(left.superseded) - Number(right.superseded) ||
        Date.parse(right.createdAt) - Date.parse(left.createdAt),
    )[0];
}
