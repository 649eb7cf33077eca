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
}

export interface SurveyOffer {
  key: string;
  name: string;
  cycleKind: CycleKind;
  dates: ProposedDates;
  /** The survey of the replaced certificate; absent when the offer creates a survey. */
  existing?: PeriodicalSurvey;
}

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

/** The surveys that come with a renewal or, failing that, those of the catalogue that are missing. */
function listCycleSurveys(
  {id, title, replacesId}: CertificateDraft,
  {periodicalSurveys}: ShipRecords,
): Omit<SurveyOffer, 'dates'>[] {
  const inherited = periodicalSurveys.flatMap(existing =>
    replacesId && existing.certificateId === replacesId && existing.cycleKind
      ? [{key: existing.id, name: existing.name, cycleKind: existing.cycleKind, existing}]
      : [],
  );
  const entry = findCatalogueEntry(title);
  if (inherited.length > 0 || !entry) {
    return inherited;
  }
  return entry.cycleKinds
    .filter(
      cycleKind =>
        !periodicalSurveys.some(
          survey => survey.certificateId === id && survey.cycleKind === cycleKind,
        ),
    )
    .map(cycleKind => {
      const name = i18n.t(`enums.surveyName.${cycleKind}`, {shortName: entry.shortName});
      // An imported survey may name no certificate or cycle, so a renewal finds it by its name.
      const existing = periodicalSurveys.find(
        survey =>
          replacesId !== null &&
          [null, replacesId, id].includes(survey.certificateId) &&
          survey.name.toLowerCase() === name.toLowerCase(),
      );
      return {key: cycleKind, cycleKind, name, existing};
    });
}

/** The completion from which the next dates of `survey` count; null at the start of a cycle. */
function getLastDate(
  {cycleKind, existing}: Omit<SurveyOffer, 'dates'>,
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
        referenceDate: lastDate ?? today,
      }),
    };
  });
}

/** The endorsement window is that of the certificate's annual survey or intermediate audit. */
export function proposeEndorsementWindow(offers: readonly SurveyOffer[]) {
  const dates = offers.find(({cycleKind}) => ENDORSING_CYCLE_KINDS.includes(cycleKind))?.dates;
  return {windowStart: dates?.windowStart ?? null, windowEnd: dates?.windowEnd ?? null};
}
