import {
  proposeSurveyDates,
  type CalendarDate,
  type Certificate,
  type CreateCertificateInput,
  type Page,
  type Visit,
} from '@keelmark/core';

import {createFormData} from '../support/httpClient';
import {COMMON_CERTIFICATES, type CertificateType} from './data/certificateTypes';
import {RENEWAL_VISIT} from './data/visitTypes';
import {renderCertificatePdf} from './pdf/certificatePdf';
import {fetchShipStatus, type ShipContext} from './shipContext';
import {createSurveys} from './surveys';
import {getElement, type PlannedVisit} from './visitPlan';

function listCertificateTypes({history}: ShipContext): CertificateType[] {
  return [...COMMON_CERTIFICATES, ...(history.extraCertificates ?? [])];
}

function hasExpiry({surveys}: CertificateType): boolean {
  return Object.keys(surveys).length > 0;
}

/** A certificate issued on `visit`, with the window of its first endorsement. */
function buildTermCertificate(
  {title, kind, surveys}: CertificateType,
  {date, expiryDate}: PlannedVisit,
): CreateCertificateInput {
  const {windowStart, windowEnd} = proposeSurveyDates(
    surveys.annual ? 'annual' : 'audit_intermediate',
    {expiryDate, lastDate: date, referenceDate: date},
  );
  return {title, kind, issueDate: date, expiryDate, windowStart, windowEnd};
}

/** Creates the certificates with which the recorded history starts, and their surveys. */
export async function createInitialCertificates(
  context: ShipContext,
  deliveryDate: CalendarDate,
): Promise<void> {
  const {staff, shipPath, visits} = context;
  for (const type of listCertificateTypes(context)) {
    const input = hasExpiry(type)
      ? buildTermCertificate(type, getElement(visits, 0))
      : {title: type.title, kind: type.kind, issueDate: deliveryDate};
    const {id} = await staff.post<Certificate>(`${shipPath}/certificates`, input);
    await createSurveys(context, type, id);
  }
}

/** The certificates that `visit` issues in place of some of `currentCertificates`. */
export function buildReplacementCertificates(
  context: ShipContext,
  visit: PlannedVisit,
  currentCertificates: Certificate[],
): CreateCertificateInput[] {
  const startsNewCycle = visit.type === RENEWAL_VISIT && visit.index > 0;
  const reissuedType = visit.isDraft ? context.history.draftVisit?.reissuedCertificate : undefined;
  return listCertificateTypes(context)
    .filter(type => (startsNewCycle ? hasExpiry(type) : type === reissuedType))
    .map(type => ({
      ...buildTermCertificate(type, visit),
      replacesId: currentCertificates.find(({title}) => title === type.title)?.id,
    }));
}

function listEndorsements(certificate: Certificate, visits: Visit[]): Visit[] {
  return visits.filter(
    ({published, operations}) =>
      published &&
      operations.some(
        ({certificateId, result}) => certificateId === certificate.id && result === 'completed',
      ),
  );
}

/** Uploads a copy of every certificate, showing the endorsements that the server has recorded. */
export async function uploadCertificateCopies(context: ShipContext): Promise<void> {
  const {staff, shipPath, history} = context;
  const {ship, certificates} = await fetchShipStatus(context);
  const visits = (await staff.get<Page<Visit>>(`${shipPath}/surveys`)).items.toReversed();

  async function uploadCopy(
    type: CertificateType,
    certificate: Certificate,
    endorsements: Visit[],
  ) {
    const file = await renderCertificatePdf({
      ship,
      notation: history.notation,
      type,
      certificate,
      issuingVisit: visits.find(({date}) => date === certificate.issueDate),
      endorsements,
    });
    const fields = {title: type.title, kind: 'certificate_copy', certificateId: certificate.id};
    await staff.post(`${shipPath}/documents`, createFormData(fields, file));
  }

  for (const type of listCertificateTypes(context)) {
    for (const certificate of certificates.filter(({title}) => title === type.title)) {
      const endorsements = listEndorsements(certificate, visits);
      if (type.kind === 'class' && endorsements.length > 0) {
        // The copy as issued, which the endorsed copy supersedes.
        await uploadCopy(type, certificate, []);
      }
      await uploadCopy(type, certificate, endorsements);
    }
  }
}
