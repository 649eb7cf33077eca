import {createContinuousItemSchema, idSchema} from '@keelmark/core';

import {isAnyOf} from '../../database/expressions';
import {findRecords} from '../../records/recordQueries';
import type {BatchImporter} from '../batches';
import {listCreations, listUpdates} from '../recordPlan';
import {createReferenceResolver} from './references';
import {listShipIds, planShipRecords, type ShipRecordRules} from './shipRecords';

const RULES: ShipRecordRules<'continuous_item'> = {
  entity: 'continuous_item',
  schema: createContinuousItemSchema.extend({surveyId: idSchema}),
  labelField: 'code',
  keyFields: ['surveyId', 'code'],
  trackedFields: ['description', 'lastCreditedDate', 'dueDate'],
};

export const importContinuousItems: BatchImporter = async (context, rows) => {
  const {writer} = context;
  const surveys = await findRecords(
    writer.transaction,
    'periodical_survey',
    isAnyOf('shipId', listShipIds(context, rows)),
  );
  const getSurveyId = createReferenceResolver(
    surveys.filter(({draft}) => !draft),
    'surveyName',
    'periodical survey',
  );

  const plans = await planShipRecords(context, rows, RULES, shipId => ({
    completeValues: ({surveyName = '', ...values}) => ({
      ...values,
      surveyId: getSurveyId(shipId, surveyName),
    }),
  }));
  const created = await writer.insertRecords('continuous_item', listCreations(plans));
  await writer.updateRecords('continuous_item', listUpdates(plans));

  const extendedSurveyIds = new Set(created.map(({surveyId}) => surveyId));
  await writer.updateRecords(
    'periodical_survey',
    surveys
      .filter(({id}) => extendedSurveyIds.has(id))
      .map(record => ({record, values: {continuous: true}})),
  );
};
