import {
  createContinuousItemSchema,
  createPeriodicalSurveySchema,
  updateContinuousItemSchema,
  updatePeriodicalSurveySchema,
} from '@keelmark/core';

import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {
  addCreateChildRoute,
  addDeleteRoute,
  addGetRoute,
  addUpdateRoute,
} from '../records/recordRoutes';
import {
  createContinuousItem,
  createPeriodicalSurvey,
  updatePeriodicalSurvey,
} from './periodicalSurveyService';

export function addPeriodicalSurveyRoutes(api: Api): void {
  const surveyRoute = {entity: 'periodical_survey', access: STAFF_ONLY} as const;
  addGetRoute(api, surveyRoute);
  addCreateChildRoute(api, {
    entity: 'periodical_survey',
    parent: 'ship',
    path: '/periodical-surveys',
    body: createPeriodicalSurveySchema,
    create: createPeriodicalSurvey,
  });
  addUpdateRoute(api, {
    ...surveyRoute,
    body: updatePeriodicalSurveySchema,
    update: updatePeriodicalSurvey,
  });
  addDeleteRoute(api, surveyRoute);

  const itemRoute = {entity: 'continuous_item', access: STAFF_ONLY} as const;
  addGetRoute(api, itemRoute);
  addCreateChildRoute(api, {
    entity: 'continuous_item',
    parent: 'periodical_survey',
    path: '/items',
    body: createContinuousItemSchema,
    create: createContinuousItem,
  });
  addUpdateRoute(api, {
    ...itemRoute,
    body: updateContinuousItemSchema,
    update: (writer, item, input) => writer.updateRecord('continuous_item', item, input),
  });
  addDeleteRoute(api, itemRoute);
}
