import {createCertificateSchema, findCatalogueEntry, type Certificate} from '@keelmark/core';
import {useRef, useState} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';

import {parseDateText} from '@components/DateField/DateField';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';

import {getPublishingState, type ShipFormProps} from '../forms/RecordLoader';
import {useRecordForm, type RecordForm} from '../forms/useRecordForm';
import {
  listSurveyOffers,
  proposeEndorsementWindow,
  proposeExpiry,
  type CertificateDraft,
  type SurveyOffer,
} from './certificateProposals';
import {useSurveyOfferWrites} from './useSurveyOfferWrites';

type ProposedField = 'expiryDate' | 'windowStart' | 'windowEnd';

function toDraft(id: string | undefined, values: FieldValues): CertificateDraft {
  return {
    id,
    title: String(values.title ?? ''),
    replacesId: values.replacesId as string | null,
    issueDate: parseDateText(values.issueDate),
    expiryDate: parseDateText(values.expiryDate),
    lastEndorsedDate: parseDateText(values.lastEndorsedDate),
  };
}

export function useCertificateForm(
  props: ShipFormProps<'certificate'> & {replacesId: string | undefined},
) {
  const {record, status, visit} = props;
  const today = useToday();
  const applyOffer = useSurveyOfferWrites();
  const {isDraft, canDelete} = getPublishingState(props);
  /** The dates that the user has typed, which no proposal overwrites. */
  const typedDatesRef = useRef<Partial<Record<ProposedField, string | null>>>({});
  const [offerDecisions, setOfferDecisions] = useState<Record<string, boolean>>({});

  function proposeDates(values: FieldValues, typedDates: object) {
    const expiryDate = proposeExpiry(toDraft(undefined, values), status);
    const offers = listSurveyOffers(
      toDraft(undefined, {...values, expiryDate, ...typedDates}),
      status,
      today,
    );
    return {expiryDate, ...proposeEndorsementWindow(offers), ...typedDates};
  }

  const replaced = findById(status.certificates, props.replacesId);
  const initialValues = {
    title: replaced?.title ?? null,
    kind: replaced?.kind ?? 'statutory',
    replacesId: replaced?.id ?? null,
    issueDate: visit?.date ?? today,
    lastEndorsedDate: null,
    status: 'valid',
    visitId: visit?.id ?? null,
  };
  const form: RecordForm = useRecordForm({
    entity: 'certificate',
    record,
    schema: createCertificateSchema,
    defaults: {...initialValues, ...proposeDates(initialValues, {})},
    create: `/ships/${status.ship.id}/certificates`,
    async afterSave(certificate: Certificate) {
      for (const offer of offers.filter(isOfferAccepted)) {
        await applyOffer(certificate, offer);
      }
    },
  });

  // A periodical survey is never a draft, so it cannot be added to a draft certificate.
  const allOffers = listSurveyOffers(
    toDraft(record?.id, useWatch({control: form.control})),
    status,
    today,
  );
  const isInVisit = (surveyId: string) =>
    visit?.operations.some(operation => operation.surveyId === surveyId);
  const offers = allOffers.filter(({existing}) =>
    existing ? !record && !isInVisit(existing.id) : !isDraft,
  );

  /** A bottom survey needs a docking, so a renewal does not assume that one took place. */
  function isOfferAccepted({key, cycleKind, existing}: SurveyOffer): boolean {
    return offerDecisions[key] ?? (!record && !(existing && cycleKind === 'bottom'));
  }

  function refreshProposals(): void {
    if (!record) {
      form.fillValues(proposeDates(form.form.getValues(), typedDatesRef.current));
    }
  }

  function startFrom(template: Pick<Certificate, 'title' | 'kind'> | undefined): void {
    if (template && !record) {
      form.fillValues({title: template.title, kind: template.kind});
    }
    refreshProposals();
  }

  return {
    form,
    isDraft,
    canDelete,
    hasDeferredSurveys: isDraft && allOffers.some(({existing}) => !existing),
    offers: offers.map(offer => ({...offer, isAccepted: isOfferAccepted(offer)})),
    decideOffer: (key: string, isAccepted: boolean) =>
      setOfferDecisions({...offerDecisions, [key]: isAccepted}),
    refreshProposals,
    startFromCatalogue: (title: string) => startFrom(findCatalogueEntry(title)),
    startFromReplaced: (id: string | null) => startFrom(findById(status.certificates, id)),
    keepTypedDate: (field: ProposedField, value: string | null) => {
      typedDatesRef.current[field] = value;
      refreshProposals();
    },
  };
}
