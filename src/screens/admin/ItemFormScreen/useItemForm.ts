import {createContinuousItemSchema, idSchema, proposeContinuousItemDueDate} from '@keelmark/core';

import {parseDateText} from '@components/DateField/DateField';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useRecordForm} from '../forms/useRecordForm';

const formSchema = createContinuousItemSchema.extend({surveyId: idSchema});

export function useItemForm({
  record,
  status: {periodicalSurveys},
}: ShipFormProps<'continuous_item'>) {
  const {createRecord} = useRecordWrites();
  const form = useRecordForm({
    entity: 'continuous_item',
    record,
    schema: formSchema,
    defaults: {
      surveyId: periodicalSurveys.find(({continuous}) => continuous)?.id ?? null,
      code: null,
      description: null,
      lastCreditedDate: null,
      dueDate: null,
    },
    create: ({surveyId, ...input}) =>
      createRecord('continuous_item', `/periodical-surveys/${surveyId}/items`, input),
  });

  function proposeDueDate(text: string | null) {
    const creditDate = parseDateText(text);
    if (creditDate) {
      form.fillValues({dueDate: proposeContinuousItemDueDate(creditDate)});
    }
  }

  return {
    form,
    proposeDueDate,
    surveyChoices: periodicalSurveys
      .filter(({draft}) => !draft)
      .map(({id, name}) => ({id, label: name})),
  };
}
