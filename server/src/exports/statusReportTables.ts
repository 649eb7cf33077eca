import {
  ALERT_LABELS,
  getCertificateState,
  getDueState,
  isEndorsementMissed,
  type CalendarDate,
  type DueDates,
  type RecommendationKind,
  type ShipStatus,
} from '@keelmark/core';
import type {Content} from 'pdfmake/interfaces';

import {describeWindow, formatDay} from './exportText';
import {COLORS, createStateCell, createTableSection} from './pdfLayout';

// Widths are fixed, because a flexible column grows to its longest word and leaves the page.
const DATE_WIDTH = 54;
const WINDOW_WIDTH = 64;
const STATE_WIDTH = 54;

function formatOptionalDay(date: CalendarDate | null): string | null {
  return date && formatDay(date);
}

function createDueStateCell(dates: DueDates, today: CalendarDate): Content {
  return createStateCell(getDueState(dates, today) ?? 'no_due_date');
}

export function createCertificateTable({certificates}: ShipStatus, today: CalendarDate): Content {
  return createTableSection({
    title: 'Certificates',
    emptyText: 'No certificates recorded.',
    columns: {
      Certificate: 187,
      Issued: DATE_WIDTH,
      Expiry: DATE_WIDTH,
      Endorsed: DATE_WIDTH,
      Window: WINDOW_WIDTH,
      State: STATE_WIDTH,
    },
    rows: certificates
      .filter(({draft, replacedById}) => !draft && !replacedById)
      .map(certificate => [
        certificate.title,
        formatDay(certificate.issueDate),
        formatOptionalDay(certificate.expiryDate),
        formatOptionalDay(certificate.lastEndorsedDate),
        describeWindow(certificate)?.split(/(?<=to) /) ?? null,
        [
          createStateCell(getCertificateState(certificate, today) ?? 'no_expiry'),
          isEndorsementMissed(certificate, today)
            ? {text: ALERT_LABELS.endorsement_missed, bold: true, color: COLORS.red}
            : [],
        ],
      ]),
  });
}

export function createSurveyTable({periodicalSurveys}: ShipStatus, today: CalendarDate): Content {
  return createTableSection({
    title: 'Periodical surveys',
    emptyText: 'No periodical surveys recorded.',
    columns: {
      Survey: 187,
      'Last done': DATE_WIDTH,
      Due: DATE_WIDTH,
      Window: 126,
      State: STATE_WIDTH,
    },
    rows: periodicalSurveys
      .filter(({draft}) => !draft)
      .map(survey => [
        survey.name,
        formatOptionalDay(survey.lastDate),
        formatOptionalDay(survey.dueDate),
        describeWindow(survey),
        createDueStateCell(survey, today),
      ]),
  });
}

export function createContinuousItemTables(
  {periodicalSurveys, continuousItems}: ShipStatus,
  today: CalendarDate,
): Content {
  return periodicalSurveys
    .filter(({id}) => continuousItems.some(({surveyId}) => surveyId === id))
    .map(survey =>
      createTableSection({
        title: `Continuous items: ${survey.name}`,
        emptyText: 'No items recorded.',
        columns: {
          Code: 60,
          Description: 253,
          Credited: DATE_WIDTH,
          Due: DATE_WIDTH,
          State: STATE_WIDTH,
        },
        rows: continuousItems
          .filter(({surveyId}) => surveyId === survey.id)
          .map(item => [
            item.code,
            item.description,
            formatOptionalDay(item.lastCreditedDate),
            formatDay(item.dueDate),
            createDueStateCell(item, today),
          ]),
      }),
    );
}

export function createOpenItemTable(
  {recommendations}: ShipStatus,
  kind: RecommendationKind,
  today: CalendarDate,
): Content {
  const pluralName = kind === 'memorandum' ? 'memoranda' : 'recommendations';
  return createTableSection({
    title: `Open ${pluralName}`,
    emptyText: `No open ${pluralName}.`,
    columns: {Number: 60, Text: 253, Imposed: DATE_WIDTH, Due: DATE_WIDTH, State: STATE_WIDTH},
    rows: recommendations
      .filter(item => item.kind === kind && item.status === 'open' && !item.draft)
      .map(item => [
        item.number,
        item.text,
        formatDay(item.imposedDate),
        formatOptionalDay(item.dueDate),
        kind === 'memorandum' ? null : createDueStateCell(item, today),
      ]),
  });
}

export function createLastVisitTable({lastVisit}: ShipStatus): Content {
  return createTableSection({
    title: lastVisit
      ? `Last survey: ${formatDay(lastVisit.date)}, ${lastVisit.port}`
      : 'Last survey',
    emptyText: lastVisit ? 'No operations recorded.' : 'No survey recorded.',
    columns: {Operation: 227, Certificate: 210, Result: STATE_WIDTH},
    rows: (lastVisit?.operations ?? []).map(({description, certificateTitle, result}) => [
      description,
      certificateTitle,
      createStateCell(result),
    ]),
  });
}
