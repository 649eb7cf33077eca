import {hash} from 'node:crypto';
import {documentSchema, type Ship, type ShipStatus} from '@keelmark/core';

import {isStaff} from './access';
import {compareAscending, compareDescending, sortRows} from './lists';
import type {Reader} from './route';
import type {Tables} from './tables';

/** The lists of `ship`, each in the server's order. */
export function selectShipLists(
  tables: Tables,
  ship: Ship,
  {includeDrafts}: {includeDrafts: boolean},
) {
  const isVisible = ({shipId, draft}: {shipId: string; draft?: boolean}) =>
    shipId === ship.id && (includeDrafts || !draft);
  const surveys = tables.periodicalSurveys.filter(isVisible);
  const visits = tables.visits.filter(({shipId, published}) =>
    isVisible({shipId, draft: !published}),
  );
  return {
    certificates: sortRows(
      tables.certificates.filter(isVisible),
      compareAscending(row => row.kind),
      compareAscending(row => row.title),
      compareDescending(row => row.issueDate),
    ),
    periodicalSurveys: sortRows(
      surveys,
      compareAscending(row => row.dueDate),
      compareAscending(row => row.name),
    ),
    continuousItems: sortRows(
      tables.continuousItems.filter(({surveyId}) => surveys.some(({id}) => id === surveyId)),
      compareAscending(row => row.dueDate),
      compareAscending(row => row.code),
    ),
    recommendations: sortRows(
      tables.recommendations.filter(isVisible),
      compareDescending(row => row.imposedDate),
      compareAscending(row => row.number),
    ),
    visits: sortRows(
      visits,
      compareDescending(row => row.date),
      compareDescending(row => row.publishedAt),
    ),
    checklists: sortRows(
      tables.checklists.filter(({visitId}) => visits.some(({id}) => id === visitId)),
      compareDescending(row => row.visitDate),
      compareAscending(row => row.title),
    ),
    documents: sortRows(
      tables.documents.filter(isVisible).map(row => documentSchema.parse(row)),
      compareDescending(row => row.visitDate ?? row.createdAt),
      compareDescending(row => row.createdAt),
    ),
  };
}

export function getShipStatus(reader: Reader, ship: Ship): ShipStatus {
  const {tables} = reader;
  const {visits, checklists, documents, ...records} = selectShipLists(tables, ship, {
    includeDrafts: isStaff(reader),
  });
  const classRecord = tables.classRecords.find(({shipId}) => shipId === ship.id) ?? null;
  const publishedLists = selectShipLists(tables, ship, {includeDrafts: false});
  return {
    ...records,
    ship,
    classRecord,
    lastVisit: visits.find(({published}) => published) ?? null,
    // Derived from the content, so that a test's edit of a table changes it.
    revision: hash('sha1', JSON.stringify([ship, classRecord, publishedLists])),
  };
}
