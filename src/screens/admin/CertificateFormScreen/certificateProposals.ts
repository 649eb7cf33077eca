import {
  addCalendarMonths,
  ENDORSING_CYCLE_KINDS,
  findCatalogueEntry,
  proposeRenewedExpiry,
  proposeSurveyDates,
  type CalendarDate,
  type CycleKind,
  type PeriodicalSurvey,
  type ProposedDates,
  type ShipRecords,
} from '@keelmark/core';

import {i18n} from '@i18n/i18n';
import {findById} from '@utils/lists';

/** The form's current values. A date is undefined until it is complete. */
export interface CertificateDraft {
  id: string | undefined;
  /** The title under which the catalogue lists it. */
  title: string;
  replacesId: string | null;
  issueDate: CalendarDate | undefined;
  expiryDate: CalendarDate | undefined;
  lastEndorsedDate: CalendarDate | undefined;
  /** The date of the visit that issues it, on which the surveys of a renewal are credited. */
  visitDate: CalendarDate | undefined;
  /** By id, the unlinked surveys that the user has added to a renewal or, with null, removed. */
  chosenCycleKinds: Record<string, CycleKind | null>;
}

export interface SurveyOffer {
  key: string;
  name: string;
  cycleKind: CycleKind;
  dates: ProposedDates;
  /** The survey that a renewal takes over; absent when the offer creates a survey. */
  existing?: PeriodicalSurvey;
  /** True when `existing` does not yet name both the replaced certificate and its cycle. */
  needsLink?: boolean;
}

type CycleSurvey = Omit<SurveyOffer, 'dates'>;

/** Null for a certificate that does not expire, and when there is no basis for a proposal. */
export function proposeExpiry(
  {title, replacesId, issueDate}: CertificateDraft,
  {certificates}: ShipRecords,
): CalendarDate | null {
  const previousExpiry = findById(certificates, replacesId)?.expiryDate;
  const termMonths = findCatalogueEntry(title)?.termMonths;
  if (issueDate && previousExpiry) {
    return proposeRenewedExpiry(previousExpiry, issueDate);
  }
  return issueDate && termMonths ? addCalendarMonths(issueDate, termMonths) : null;
}

/** The surveys that a renewal may take over. Imported ones often name no certificate or cycle. */
export function listUnlinkedSurveys(
  {replacesId}: CertificateDraft,
  {periodicalSurveys}: ShipRecords,
): PeriodicalSurvey[] {
  return periodicalSurveys.filter(
    ({draft, certificateId, cycleKind}) =>
      replacesId !== null &&
      !draft &&
      (certificateId === null || (certificateId === replacesId && cycleKind === null)),
  );
}

function listInheritedSurveys(
  {replacesId}: CertificateDraft,
  {periodicalSurveys}: ShipRecords,
): CycleSurvey[] {
  return periodicalSurveys.flatMap(existing => {
    const {id, name, cycleKind, certificateId, draft} = existing;
    return replacesId && certificateId === replacesId && cycleKind && !draft
      ? [{key: id, name, cycleKind, existing}]
      : [];
  });
}

function listStandardSurveys({title}: CertificateDraft): CycleSurvey[] {
  const {shortName = '', cycleKinds = []} = findCatalogueEntry(title) ?? {};
  return cycleKinds.map(cycleKind => ({
    key: cycleKind,
    name: i18n.t(`enums.surveyName.${cycleKind}`, {shortName}),
    cycleKind,
  }));
}

function hasSameName(left: {name: string}, right: {name: string}): boolean {
  return left.name.toLowerCase() === right.name.toLowerCase();
}

/** The unlinked surveys that the user has chosen, and those that have a standard name. */
function listSurveysToLink(draft: CertificateDraft, records: ShipRecords): CycleSurvey[] {
  const standardSurveys = listStandardSurveys(draft);
  return listUnlinkedSurveys(draft, records).flatMap(existing => {
    const {id, name} = existing;
    const cycleKind =
      id in draft.chosenCycleKinds
        ? draft.chosenCycleKinds[id]
        : standardSurveys.find(standard => hasSameName(standard, existing))?.cycleKind;
    return cycleKind ? [{key: id, name, cycleKind, existing, needsLink: true}] : [];
  });
}

/** The surveys that a renewal takes over, and the standard ones that the certificate still lacks. */
function listCycleSurveys(draft: CertificateDraft, records: ShipRecords): CycleSurvey[] {
  const existingSurveys = [
    ...listInheritedSurveys(draft, records),
    ...listSurveysToLink(draft, records),
  ];
  const ownSurveys = [
    ...records.periodicalSurveys.filter(({certificateId}) => certificateId === draft.id),
    ...existingSurveys,
  ];
  const missingSurveys = listStandardSurveys(draft).filter(
    standard =>
      !ownSurveys.some(own => own.cycleKind === standard.cycleKind || hasSameName(own, standard)),
  );
  return [...existingSurveys, ...missingSurveys];
}

/** The completion from which the next dates of `survey` count; null at the start of a cycle. */
function getLastDate(
  {cycleKind, existing}: CycleSurvey,
  {lastEndorsedDate, visitDate}: CertificateDraft,
): CalendarDate | null {
  // The interval between bottom surveys runs on across a renewal.
  if (cycleKind === 'bottom' && existing) {
    return visitDate ?? existing.lastDate;
  }
  return ENDORSING_CYCLE_KINDS.includes(cycleKind) ? (lastEndorsedDate ?? null) : null;
}

export function listSurveyOffers(
  draft: CertificateDraft,
  records: ShipRecords,
  today: CalendarDate,
): SurveyOffer[] {
  const {expiryDate} = draft;
  if (!expiryDate) {
    return [];
  }
  return listCycleSurveys(draft, records).map(survey => {
    const lastDate = getLastDate(survey, draft);
    return {
      ...survey,
      dates: proposeSurveyDates(survey.cycleKind, {
        expiryDate,
        lastDate,
        referenceDate: lastDate ?? draft.visitDate ?? today,
      }),
    };
  });
}

/**
 * A renewal assumes no docking, which a bottom survey needs, and adds no standard survey to a cycle
 * that staff have already set up.
 */
export function isAcceptedByDefault(offer: SurveyOffer, offers: readonly SurveyOffer[]): boolean {
  return offer.existing
    ? offer.cycleKind !== 'bottom'
    : !offers.some(({existing, needsLink}) => existing && !needsLink);
}

/** The endorsement window is that of the certificate's annual survey or intermediate audit. */
export function proposeEndorsementWindow(offers: readonly SurveyOffer[]) {
  const dates = offers.find(({cycleKind}) => ENDORSING_CYCLE_KINDS.includes(cycleKind))?.dates;
  return {windowStart: dates?.windowStart ?? null, windowEnd: dates?.windowEnd ?? null};
}
