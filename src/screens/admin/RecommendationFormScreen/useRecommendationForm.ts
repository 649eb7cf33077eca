import {createRecommendationSchema} from '@keelmark/core';

import {useToday} from '@store/clockStore';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useFormValue, useRecordForm} from '../forms/useRecordForm';

export function useRecommendationForm({record, status, visit}: ShipFormProps<'recommendation'>) {
  const today = useToday();
  const form = useRecordForm({
    entity: 'recommendation',
    record,
    schema: createRecommendationSchema,
    defaults: {
      number: null,
      kind: 'recommendation',
      text: null,
      imposedDate: visit?.date ?? today,
      dueDate: null,
      status: 'open',
      clearedDate: null,
      visitId: visit?.id ?? null,
    },
    create: `/ships/${status.ship.id}/recommendations`,
  });
  return {
    form,
    isCleared: useFormValue(form, 'status') === 'cleared',
    proposeClearedDate: (newStatus: string | null) =>
      form.fillValues({clearedDate: newStatus === 'cleared' ? today : null}),
  };
}
