import {createVisitSchema, groupBy} from '@keelmark/core';
import {z} from 'zod';

import type {Database} from '../../database/connection';
import {isAnyOf} from '../../database/expressions';
import {readPublishingClock} from '../../publishing/publishingClock';
import type {RecordValues} from '../../records/entities';
import {validateRow} from '../recordMatcher';
import {RowError, type RowValues} from '../rows';

const lastSurveySchema = z.object({
  lastSurveyDate: createVisitSchema.shape.date,
  lastSurveyPort: createVisitSchema.shape.port,
});

/** Returns a function that plans the published visit of a row, for a ship that has none. */
export async function loadVisitPlanner(
  transaction: Database,
  shipIds: readonly string[],
): Promise<(shipId: string, values: RowValues) => RecordValues<'visit'> | null> {
  const {now, latestVisitDate} = await readPublishingClock(transaction);
  const visits = await transaction
    .selectFrom('visits')
    .select(['shipId', 'date', 'publishedAt'])
    .where(isAnyOf('shipId', shipIds))
    .execute();
  const visitsByShip = groupBy(visits, ({shipId}) => shipId);

  return (shipId, values) => {
    // A draft with the row's date is this very survey, which staff have unpublished or not finished.
    const hasVisit = visitsByShip
      .get(shipId)
      ?.some(({date, publishedAt}) => publishedAt !== null || date === values.lastSurveyDate);
    if (hasVisit || !('lastSurveyDate' in values || 'lastSurveyPort' in values)) {
      return null;
    }
    const {lastSurveyDate: date, lastSurveyPort: port} = validateRow(lastSurveySchema, values);
    if (date > latestVisitDate) {
      throw new RowError('lastSurveyDate', 'The last survey cannot be in the future');
    }
    return {shipId, date, port, publishedAt: now};
  };
}
