import type {CreateOperationInput, CreateRecommendationInput, Ship} from '@keelmark/core';

import {formatDate} from './formatDate';
import type {PlannedVisit} from './visitPlan';

const RESULT_LABELS = {completed: 'Completed', partial: 'Partly done', postponed: 'Postponed'};

/** The first row of a `table` is its header. */
export type ReportSection = {heading: string} & (
  {text: string} | {list: string[]} | {table: string[][]}
);

export interface NarrativeReport {
  title: string;
  sections: ReportSection[];
}

export function composeReport(
  ship: Ship,
  {type, port, date, surveyorCode}: PlannedVisit,
  operations: CreateOperationInput[],
  recommendations: CreateRecommendationInput[],
): NarrativeReport {
  const operationRows = operations.map(({description, result, nextDueDate}) => [
    description,
    RESULT_LABELS[result],
    nextDueDate ? formatDate(nextDueDate) : '–',
  ]);
  const findings = recommendations.map(({number, text}) => `${number}: ${text}`);
  const condition = findings.length > 0 ? ', subject to the findings above' : '';
  return {
    title: `${type.title} report`,
    sections: [
      {
        heading: 'Attendance',
        text: `At the owner’s request, surveyor ${surveyorCode} attended ${ship.name}, IMO ${ship.imoNumber}, at ${port}. The attendance ended on ${formatDate(date)} with a closing meeting with the master and the chief engineer.`,
      },
      {heading: 'Scope', list: type.scope},
      {heading: 'Results', table: [['Item', 'Result', 'Next due'], ...operationRows]},
      findings.length > 0
        ? {heading: 'Findings', list: findings}
        : {heading: 'Findings', text: 'No new recommendation or memorandum was raised.'},
      {
        heading: 'Conclusion',
        text: `So far as now seen, the ship is in satisfactory condition. The surveyor recommends that it remain as classed${condition}.`,
      },
    ],
  };
}

function renderSectionBody(section: ReportSection): string {
  if ('text' in section) {
    return section.text;
  }
  if ('list' in section) {
    return section.list.map(item => `- ${item}`).join('\n');
  }
  const [header = [], ...rows] = section.table;
  return [header, header.map(() => '---'), ...rows].map(row => `| ${row.join(' | ')} |`).join('\n');
}

export function renderReportMarkdown({title, sections}: NarrativeReport): string {
  const blocks = sections.flatMap(section => [`## ${section.heading}`, renderSectionBody(section)]);
  return [`# ${title}`, ...blocks].join('\n\n');
}
