import type {Content} from 'pdfmake/interfaces';

import type {NarrativeReport, ReportSection} from '../narrativeReport';
import {createLetterhead, createTable, renderPdf} from './layout';

function createSectionBody(section: ReportSection): Content {
  if ('text' in section) {
    return section.text;
  }
  return 'list' in section
    ? {ul: section.list.map(text => ({text, marginBottom: 3}))}
    : createTable(section.table);
}

export function renderReportPdf({title, sections}: NarrativeReport): Promise<Buffer> {
  const body = sections.map(section => ({
    stack: [{text: section.heading, style: 'heading'}, createSectionBody(section)],
    unbreakable: !('table' in section),
  }));
  return renderPdf({title, content: [createLetterhead(), {text: title, style: 'title'}, body]});
}
