import type {
  Certificate,
  Checklist,
  ContinuousItem,
  Operation,
  PeriodicalSurvey,
  Recommendation,
  ShipDocument,
  Visit,
} from '@keelmark/core';
import type {ReactNode} from 'react';

import {RecommendationBadges} from '@components/RecommendationCard/RecommendationCard';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {describeNextDates} from '@i18n/describeDeadline';
import {i18n} from '@i18n/i18n';
import {formatDate, formatDayOf, formatFileSize, joinFacts} from '@utils/formatting';

import {CertificateBadge} from '../../ship/shared/CertificateBadge';
import {DueSummary} from '../../ship/shared/DueSummary';

/** One of a ship's records as the console lists it. */
export interface RecordRow {
  id: string;
  title: string;
  subtitle: string;
  footer?: ReactNode;
}

export function toVisitRow({id, date, port, operations, published}: Visit): RecordRow {
  return {
    id,
    title: joinFacts(formatDate(date), port),
    subtitle: i18n.t('admin.visit.operationCount', {count: operations.length}),
    footer: <StateBadge state={published ? 'published' : 'draft'} />,
  };
}

export function toOperationRow({
  id,
  description,
  result,
  certificateTitle,
  nextDueDate,
}: Operation): RecordRow {
  return {
    id,
    title: description,
    subtitle: joinFacts(
      certificateTitle,
      nextDueDate && i18n.t('ship.status.next', {date: nextDueDate}),
    ),
    footer: <StateBadge state={result} />,
  };
}

export function toCertificateRow(certificate: Certificate): RecordRow {
  const {id, title, issueDate, expiryDate} = certificate;
  return {
    id,
    title,
    subtitle: joinFacts(
      i18n.t('ship.certificates.issued', {date: issueDate}),
      expiryDate && i18n.t('ship.expires', {date: expiryDate}),
    ),
    footer: <CertificateBadge certificate={certificate} />,
  };
}

export function toSurveyRow(survey: PeriodicalSurvey): RecordRow {
  return {
    id: survey.id,
    title: survey.name,
    subtitle: survey.dueDate ? describeNextDates(survey) : '',
    footer: <DueSummary dates={survey} />,
  };
}

export function toItemRow(item: ContinuousItem): RecordRow {
  const {id, code, description, dueDate} = item;
  return {
    id,
    title: joinFacts(code, description),
    subtitle: i18n.t('ship.due', {date: dueDate}),
    footer: <DueSummary dates={item} />,
  };
}

export function toRecommendationRow(recommendation: Recommendation): RecordRow {
  const {id, number, text, kind, dueDate} = recommendation;
  return {
    id,
    title: `${number}: ${text}`,
    subtitle: joinFacts(
      i18n.t(`enums.option.${kind}`),
      dueDate && i18n.t('ship.due', {date: dueDate}),
    ),
    footer: <RecommendationBadges recommendation={recommendation} />,
  };
}

export function toChecklistRow({id, title, items}: Checklist): RecordRow {
  return {id, title, subtitle: i18n.t('ship.checklists.questionCount', {count: items.length})};
}

export function toDocumentRow({
  id,
  title,
  kind,
  createdAt,
  sizeBytes,
  draft,
  superseded,
}: ShipDocument): RecordRow {
  return {
    id,
    title,
    subtitle: joinFacts(
      i18n.t(superseded ? 'files.supersededCopy' : `enums.option.${kind}`),
      formatDayOf(createdAt),
      formatFileSize(sizeBytes),
    ),
    footer: <StateBadge state={draft ? 'draft' : 'published'} />,
  };
}
