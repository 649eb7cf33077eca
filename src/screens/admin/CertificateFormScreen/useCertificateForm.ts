import {
  createCertificateSchema,
  findCatalogueEntry,
  type Certificate,
  type CycleKind,
} from '@keelmark/core';
import {useRef, useState} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';

import {parseDateText} from '@components/DateField/DateField';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';

import {getPublishingState} from '../forms/publishingState';
import type {ShipFormProps} from '../forms/RecordLoader';
import {useRecordForm, type RecordForm} from '../forms/useRecordForm';
import {
  isAcceptedByDefault,
  listSurveyOffers,
  listUnlinkedSurveys,
  proposeEndorsementWindow,
  proposeExpiry,
  type CertificateDraft,
} from './certificateProposals';
import {useSurveyOfferWrites} from './useSurveyOfferWrites';

type ProposedField = 'expiryDate' | 'windowStart' | 'windowEnd';

/** What the proposals depend on besides the form's fields. */
interface ProposalChoices extends Pick<CertificateDraft, 'chosenCycleKinds'> {
  /** The title that the form started from, so that rewording it keeps the proposals. */
  templateTitle?: string;
}

export type SurveyOffersState = ReturnType<typeof useCertificateForm>['surveyOffers'];

export function useCertificateForm(
  props: ShipFormProps<'certificate'> & {replacesId: string | undefined},
) {
  const {record, status, visit} = props;
  const today = useToday();
  const {linkSurvey, acceptOffer} = useSurveyOfferWrites(visit);
  const {isDraft, canDelete} = getPublishingState(props);
  /** The dates that the user has typed, which no proposal overwrites. */
  const typedDatesRef = useRef<Partial<Record<ProposedField, string | null>>>({});
  const [choices, setChoices] = useState<ProposalChoices>({chosenCycleKinds: {}});
  const [offerDecisions, setOfferDecisions] = useState<Record<string, boolean>>({});

  function toDraft(
    values: FieldValues,
    {templateTitle, chosenCycleKinds}: ProposalChoices,
  ): CertificateDraft {
    return {
      id: record?.id,
      title: templateTitle ?? String(values.title ?? ''),
      replacesId: values.replacesId as string | null,
      issueDate: parseDateText(values.issueDate),
      expiryDate: parseDateText(values.expiryDate),
      lastEndorsedDate: parseDateText(values.lastEndorsedDate),
      visitDate: isDraft ? visit?.date : undefined,
      chosenCycleKinds,
    };
  }

  function proposeDates(values: FieldValues, typedDates: object, basis: ProposalChoices) {
    const expiryDate = proposeExpiry(toDraft(values, basis), status);
    const draft = toDraft({...values, expiryDate, ...typedDates}, basis);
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
    defaults: {...initialValues, ...proposeDates(initialValues, {}, choices)},
    create: `/ships/${status.ship.id}/certificates`,
    hasOtherChanges: Object.values(offerDecisions).includes(true),
    async afterSave(certificate: Certificate) {
      for (const offer of offers) {
        await linkSurvey(certificate, offer);
        if (offer.isAccepted) {
          await acceptOffer(certificate, offer);
        }
      }
    },
  });

  const draft = toDraft(useWatch({control: form.control}), choices);
  const canCredit = (id: string) =>
    !record &&
    !visit?.operations.some(({surveyId, result}) => surveyId === id && result !== 'completed');
  const allOffers = listSurveyOffers(draft, status, today);
  const offers = allOffers
    .filter(({existing}) => !existing || canCredit(existing.id))
    .map(offer => ({
      ...offer,
      isAccepted: offerDecisions[offer.key] ?? (!record && isAcceptedByDefault(offer, allOffers)),
    }));
  const otherSurveys = listUnlinkedSurveys(draft, status).filter(
    ({id}) => draft.expiryDate && canCredit(id) && !offers.some(({key}) => key === id),
  );

  function fillProposals(basis = choices): void {
    if (!record) {
      form.fillValues(proposeDates(form.form.getValues(), typedDatesRef.current, basis));
    }
  }

  function changeChoices(changes: Partial<ProposalChoices>): void {
    const nextChoices = {...choices, ...changes};
    setChoices(nextChoices);
    fillProposals(nextChoices);
  }

  function startFrom(template: Pick<Certificate, 'title' | 'kind'> | undefined): void {
    if (template && !record) {
      form.fillValues({title: template.title, kind: template.kind});
      changeChoices({templateTitle: template.title});
    } else {
      fillProposals();
    }
  }

  return {
    form,
    isDraft,
    canDelete,
    surveyOffers: {
      offers,
      otherSurveys,
      decideOffer: (key: string, isAccepted: boolean) =>
        setOfferDecisions({...offerDecisions, [key]: isAccepted}),
      chooseCycleKind: (surveyId: string, cycleKind: CycleKind | null) =>
        changeChoices({chosenCycleKinds: {...choices.chosenCycleKinds, [surveyId]: cycleKind}}),
    },
    refreshProposals: () => fillProposals(),
    startFromCatalogue: (title: string) => startFrom(findCatalogueEntry(title)),
    startFromReplaced: (id: string | null) => startFrom(findById(status.certificates, id)),
    keepTypedDate: (field: ProposedField, value: string | null) => {
      typedDatesRef.current[field] = value;
      fillProposals();
    },
  };
}
