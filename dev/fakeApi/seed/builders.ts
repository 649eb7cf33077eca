import {randomUUID} from 'node:crypto';
import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
  type Certificate,
  type Checklist,
  type ChecklistItem,
  type ContinuousItem,
  type Operation,
  type PeriodicalSurvey,
  type Recommendation,
  type Ship,
  type Visit,
} from '@keelmark/core';

import {TEST_PASSWORD} from '../../support/testLogins';
import {describeContent} from '../content';
import type {Tables} from '../tables';
import {SAMPLE_PDF} from './samplePdf';

// Each builder returns a complete table row from the fields that matter to its caller.

type Values<Row, RequiredField extends keyof Row> = Partial<Row> & Pick<Row, RequiredField>;
type UserRow = Tables['users'][number];
type DocumentRow = Tables['documents'][number];

const NO_WINDOW = {windowStart: null, windowEnd: null};
const PUBLISHED_DIRECTLY = {visitId: null, draft: false};

/** The local date `dayCount` days from today. */
export function getRelativeDate(dayCount: number): CalendarDate {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}

function createRecordFields(): {id: string; version: number} {
  return {id: randomUUID(), version: 1};
}

export function buildUser(values: Values<UserRow, 'email' | 'role'>): UserRow {
  return {
    id: randomUUID(),
    password: TEST_PASSWORD,
    companyId: null,
    companyName: null,
    flagCode: null,
    reminderDays: 30,
    remindersOn: false,
    publishMailOn: true,
    weeklyMailOn: false,
    ...values,
  };
}

export function buildShip(values: Values<Ship, 'name' | 'imoNumber'>): Ship {
  return {
    ...createRecordFields(),
    callSign: null,
    flagCode: null,
    portOfRegistry: null,
    grossTonnage: null,
    deadweight: null,
    buildYear: null,
    yard: null,
    shipType: null,
    ownerCompanyId: null,
    ownerCompanyName: null,
    managerCompanyId: null,
    managerCompanyName: null,
    ...values,
  };
}

export function buildCertificate(values: Values<Certificate, 'shipId' | 'title'>): Certificate {
  return {
    ...createRecordFields(),
    ...NO_WINDOW,
    ...PUBLISHED_DIRECTLY,
    kind: 'statutory',
    issueDate: getRelativeDate(-800),
    expiryDate: null,
    lastEndorsedDate: null,
    status: 'valid',
    documentId: null,
    replacesId: null,
    replacedById: null,
    ...values,
  };
}

export function buildPeriodicalSurvey(
  values: Values<PeriodicalSurvey, 'shipId' | 'name'>,
): PeriodicalSurvey {
  return {
    ...createRecordFields(),
    ...NO_WINDOW,
    ...PUBLISHED_DIRECTLY,
    lastDate: null,
    dueDate: null,
    continuous: false,
    cycleKind: null,
    certificateId: null,
    ...values,
  };
}

export function buildContinuousItem(
  values: Values<ContinuousItem, 'surveyId' | 'code' | 'description' | 'dueDate'>,
): ContinuousItem {
  return {...createRecordFields(), lastCreditedDate: null, ...values};
}

export function buildRecommendation(
  values: Values<Recommendation, 'shipId' | 'number' | 'text'>,
): Recommendation {
  return {
    ...createRecordFields(),
    ...PUBLISHED_DIRECTLY,
    kind: 'recommendation',
    imposedDate: getRelativeDate(-60),
    dueDate: null,
    status: 'open',
    clearedDate: null,
    ...values,
  };
}

function buildOperation(values: Values<Operation, 'visitId' | 'description'>): Operation {
  return {
    ...createRecordFields(),
    result: 'completed',
    surveyId: null,
    surveyName: null,
    continuousItemId: null,
    continuousItemCode: null,
    certificateId: null,
    certificateTitle: null,
    recommendationId: null,
    recommendationNumber: null,
    nextDueDate: null,
    nextWindowStart: null,
    nextWindowEnd: null,
    ...values,
  };
}

export function buildVisit(
  values: Values<Omit<Visit, 'operations'>, 'shipId' | 'date' | 'port'>,
  operations: Values<Operation, 'description'>[] = [],
): Visit {
  const visit = {...createRecordFields(), surveyorCode: null, published: true, ...values};
  return {
    publishedAt: visit.published ? new Date(visit.date).toISOString() : null,
    ...visit,
    operations: operations.map(operation => buildOperation({...operation, visitId: visit.id})),
  };
}

/** The fields that a checklist or document takes from its visit. */
export function getVisitFields({id, date, port, published}: Visit) {
  return {visitId: id, visitDate: date, visitPort: port, draft: !published};
}

export function buildChecklist(
  visit: Visit,
  title: string,
  items: Values<ChecklistItem, 'question' | 'answer'>[],
): Checklist {
  const record = createRecordFields();
  return {
    ...record,
    ...getVisitFields(visit),
    title,
    items: items.map(item => ({id: randomUUID(), checklistId: record.id, remark: null, ...item})),
  };
}

/** Markdown when `values` has `text`, and otherwise the sample PDF. */
export function buildDocument(
  values: Values<DocumentRow, 'shipId' | 'title' | 'kind'>,
): DocumentRow {
  const {text = null, content = text === null ? SAMPLE_PDF : Buffer.from(text)} = values;
  return {
    ...createRecordFields(),
    ...PUBLISHED_DIRECTLY,
    ...describeContent(content),
    text,
    mime: text === null ? 'application/pdf' : 'text/markdown',
    visitDate: null,
    visitPort: null,
    certificateId: null,
    createdAt: new Date().toISOString(),
    superseded: false,
    ...values,
  };
}
