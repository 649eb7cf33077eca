import {createOperationSchema} from '@keelmark/core';
import {useMemo} from 'react';

import {findById} from '@utils/lists';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useFormValue, useRecordForm} from '../forms/useRecordForm';
import {
  listOperationTargets,
  NO_DATES,
  NO_TARGET,
  toNextDates,
  type OperationTarget,
} from './operationProposals';

export function useOperationForm({
  record,
  status,
  visit,
  visitId,
}: ShipFormProps<'operation'> & {visitId: string}) {
  const targets = useMemo(
    () => (visit ? listOperationTargets(status, visit) : []),
    [status, visit],
  );
  const form = useRecordForm({
    entity: 'operation',
    record,
    schema: createOperationSchema,
    defaults: {...NO_TARGET, ...toNextDates(NO_DATES), description: null, result: 'completed'},
    create: `/surveys/${visitId}/operations`,
  });

  const result = useFormValue(form, 'result');
  const description = useFormValue(form, 'description');
  const itemId = useFormValue(form, 'continuousItemId');
  const surveyId = useFormValue(form, 'surveyId');
  const recommendationId = useFormValue(form, 'recommendationId');
  const certificateId = useFormValue(form, 'certificateId');
  const target = findById(targets, itemId ?? surveyId ?? recommendationId);

  function proposeDates(newTarget: OperationTarget | undefined, newResult: string | null): void {
    form.fillValues(
      toNextDates(newTarget && newResult === 'completed' ? newTarget.dates : NO_DATES),
    );
  }

  function chooseTarget(id: string | undefined): void {
    const newTarget = findById(targets, id);
    const isDescriptionTyped = description !== null && description !== target?.label;
    form.fillValues({
      ...NO_TARGET,
      ...newTarget?.targetIds,
      description: isDescriptionTyped ? description : (newTarget?.label ?? null),
    });
    proposeDates(newTarget, result);
  }

  const isCompleted = result === 'completed';
  return {
    form,
    targets,
    target,
    result,
    hasNextDate: isCompleted
      ? Boolean(itemId ?? surveyId)
      : result === 'postponed' && target !== undefined,
    hasNextWindow: isCompleted && Boolean(surveyId ?? certificateId),
    chooseTarget,
    changeResult: (newResult: string | null) => proposeDates(target, newResult),
  };
}
