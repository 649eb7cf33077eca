import type {Tables} from '../tables';
import {
  buildChecklist,
  buildDocument,
  buildVisit,
  getRelativeDate,
  getVisitFields,
} from './builders';
import {SEED_IDS} from './seedConstants';

/** Has CRLF line ends, as has any text that was uploaded in a multipart form. */
const MARKDOWN_REPORT = `# Annual survey

The ship was examined afloat and found in **satisfactory** condition.

- Hatch covers hose tested
- Steering gear tested`.replaceAll('\n', '\r\n');

/** Albatross's two published visits and its draft visit, with their checklists and documents. */
export function createSeedVisits(): Pick<Tables, 'visits' | 'checklists' | 'documents'> {
  const shipId = SEED_IDS.albatross;
  const firstVisit = buildVisit(
    {shipId, date: getRelativeDate(-400), port: 'Singapore', surveyorCode: 'SIN-032'},
    [{description: 'Bottom survey in dry dock'}],
  );
  const lastVisit = buildVisit(
    {shipId, date: getRelativeDate(-60), port: 'Rotterdam', surveyorCode: 'RTM-014'},
    [
      {
        description: 'Class annual survey',
        certificateId: SEED_IDS.classCertificate,
        certificateTitle: 'Certificate of Class',
      },
      {description: 'Ballast tank examination', result: 'partial'},
      {description: 'Boiler survey', result: 'postponed'},
    ],
  );
  const draftVisit = buildVisit(
    {id: SEED_IDS.draftVisit, shipId, date: getRelativeDate(-2), port: 'Hamburg', published: false},
    [{description: 'Damage survey'}],
  );
  const report = {shipId, kind: 'narrative_report'} as const;

  return {
    visits: [firstVisit, lastVisit, draftVisit],
    checklists: [
      buildChecklist(lastVisit, 'Hull checklist', [
        {question: 'Are the hatch covers weathertight?', answer: 'yes'},
        {question: 'Are the air pipes in good condition?', answer: 'no', remark: 'See R-02.'},
        {question: 'Are the timber fittings in good condition?', answer: 'na'},
      ]),
      buildChecklist(draftVisit, 'Damage checklist', [
        {question: 'Is the shell plating intact?', answer: 'no'},
      ]),
    ],
    documents: [
      buildDocument({...report, ...getVisitFields(firstVisit), title: 'Bottom survey report'}),
      buildDocument({
        ...report,
        ...getVisitFields(lastVisit),
        id: SEED_IDS.markdownReport,
        title: 'Annual survey report',
        text: MARKDOWN_REPORT,
      }),
      buildDocument({
        ...report,
        ...getVisitFields(draftVisit),
        id: SEED_IDS.draftReport,
        title: 'Damage survey report',
      }),
      buildDocument({
        id: SEED_IDS.certificateCopy,
        shipId,
        kind: 'certificate_copy',
        title: 'Certificate of Class',
        certificateId: SEED_IDS.classCertificate,
      }),
    ],
  };
}
