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

export function useCertificateForm(
  props: ShipFormProps<'certificate'> & {replacesId: string | undefined},
) {
  const {record, status, visit} = props;
  const today = useToday();
  const applyOffer = useSurveyOfferWrites(visit);
  const {isDraft, canDelete} = getPublishingState(props);
  /** The dates that the user has typed, which no proposal overwrites. */
  const typedDatesRef = useRef<Partial<Record<ProposedField, string | null>>>({});
  /** The title that the form started from, so that rewording it keeps the proposals. */
  const [templateTitle, setTemplateTitle] = useState<string>();
  const [offerDecisions, setOfferDecisions] = useState<Record<string, boolean>>({});

  function toDraft(values: FieldValues, title: string | undefined): CertificateDraft {
    return {
      id: record?.id,
      title: title ?? String(values.title ?? ''),
      replacesId: values.replacesId as string | null,
      issueDate: parseDateText(values.issueDate),
      expiryDate: parseDateText(values.expiryDate),
      lastEndorsedDate: parseDateText(values.lastEndorsedDate),
      visitDate: visit?.date,
    };
  }

  function proposeDates(values: FieldValues, typedDates: object, title?: string) {
    const expiryDate = proposeExpiry(toDraft(values, title), status);
    const draft = toDraft({...values, expiryDate, ...typedDates}, title);
    const window = proposeEndorsementWindow(listSurveyOffers(draft, status, today));
    return {expiryDate, ...window, ...typedDates};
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
    toDraft(useWatch({control: form.control}), templateTitle),
    status,
    today,
  );
  const isLeftIncomplete = (id: string) =>
    visit?.operations.some(({surveyId, result}) => surveyId === id && result !== 'completed');
  const offers = allOffers.filter(({existing}) =>
    existing ? !record && !isLeftIncomplete(existing.id) : !isDraft,
  );

  /** A bottom survey needs a docking, so a renewal does not assume that one took place. */
  function isOfferAccepted({key, cycleKind, existing}: SurveyOffer): boolean {
    return offerDecisions[key] ?? (!record && !(existing && cycleKind === 'bottom'));
  }

  function fillProposals(title = templateTitle): void {
    if (!record) {
      form.fillValues(proposeDates(form.form.getValues(), typedDatesRef.current, title));
    }
  }

  function startFrom(template: Pick<Certificate, 'title' | 'kind'> | undefined): void {
    if (template && !record) {
      form.fillValues({title: template.title, kind: template.kind});
      setTemplateTitle(template.title);
    }
    fillProposals(template?.title);
  }

  return {
    form,
    isDraft,
    canDelete,
    hasDeferredSurveys: isDraft && allOffers.some(({existing}) => !existing),
    offers: offers.map(offer => ({...offer, isAccepted: isOfferAccepted(offer)})),
    decideOffer: (key: string, isAccepted: boolean) =>
      setOfferDecisions({...offerDecisions, [key]: isAccepted}),
    refreshProposals: () => fillProposals(),
    startFromCatalogue: (title: string) => startFrom(findCatalogueEntry(title)),
    startFromReplaced: (id: string | null) => startFrom(findById(status.certificates, id)),
    keepTypedDate: (field: ProposedField, value: string | null) => {
      typedDatesRef.current[field] = value;
      fillProposals();
    },
  };
}
