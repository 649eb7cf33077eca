import {isCurrentCertificate, type Visit} from '@keelmark/core';

import {createFormData} from '../support/httpClient';
import {buildReplacementCertificates} from './certificates';
import {RENEWAL_VISIT} from './data/visitTypes';
import {buildChecklists, buildFollowUpOperations, buildRecommendations} from './findings';
import {composeReport, renderReportMarkdown, type NarrativeReport} from './narrativeReport';
import {renderReportPdf} from './pdf/reportPdf';
import {fetchShipStatus, type ShipContext} from './shipContext';
import {buildMachineryOperations, buildSurveyOperations, scheduleNewCycle} from './surveys';
import type {PlannedVisit} from './visitPlan';

/** Dry-dock visits are reported as PDF, and the others as Markdown. */
async function createReportForm(
  report: NarrativeReport,
  {type}: PlannedVisit,
  visitId: string,
): Promise<FormData> {
  const fields = {title: report.title, kind: 'narrative_report', visitId};
  return type.creditedKinds.includes('bottom')
    ? createFormData(fields, await renderReportPdf(report))
    : createFormData({...fields, text: renderReportMarkdown(report)});
}

/** Enters `visit` with all its content as staff would, and publishes it unless it is a draft. */
export async function loadVisit(context: ShipContext, visit: PlannedVisit): Promise<void> {
  const {staff, shipPath} = context;
  const {date, port, surveyorCode} = visit;
  const status = await fetchShipStatus(context);
  const currentCertificates = status.certificates.filter(isCurrentCertificate);
  const recommendations = buildRecommendations(context, visit);
  const operations = [
    ...buildSurveyOperations(context, visit, status.periodicalSurveys),
    ...buildMachineryOperations(visit, status.continuousItems),
    ...buildFollowUpOperations(context, visit, status.recommendations),
  ];

  const {id: visitId} = await staff.post<Visit>(`${shipPath}/surveys`, {date, port, surveyorCode});
  for (const operation of operations) {
    await staff.post(`/surveys/${visitId}/operations`, operation);
  }
  for (const checklist of buildChecklists(context, visit)) {
    await staff.post(`/surveys/${visitId}/checklists`, checklist);
  }
  for (const recommendation of recommendations) {
    await staff.post(`${shipPath}/recommendations`, {...recommendation, visitId});
  }
  for (const certificate of buildReplacementCertificates(context, visit, currentCertificates)) {
    await staff.post(`${shipPath}/certificates`, {...certificate, visitId});
  }
  const report = composeReport(status.ship, visit, operations, recommendations);
  await staff.post(`${shipPath}/documents`, await createReportForm(report, visit, visitId));

  if (visit.isDraft) {
    return;
  }
  await staff.post(`/surveys/${visitId}/publish`, {});
  if (visit.type === RENEWAL_VISIT) {
    await scheduleNewCycle(context, visit);
  }
}
