import {createOperationSchema, type Operation} from '@keelmark/core';
import {useMemo} from 'react';

import {findById} from '@utils/lists';

import {canReferTo} from '../forms/publishingState';
import type {ShipFormProps} from '../forms/RecordLoader';
import {useFormValue, useRecordForm} from '../forms/useRecordForm';
import {
  listOperationTargets,
  NO_DATES,
  NO_TARGET,
  proposeEndorsementDates,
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

  /** A survey brings its own window; without one, the window is that of the certificate. */
  function getProposal(newTarget: OperationTarget | undefined) {
    const values = form.form.getValues() as Pick<Operation, 'result' | 'certificateId'>;
    if (!visit || values.result !== 'completed') {
      return toNextDates(NO_DATES);
    }
    if (newTarget?.targetIds.surveyId) {
      return toNextDates(newTarget.dates);
    }
    const dates = proposeEndorsementDates(values.certificateId, status, visit);
    return toNextDates({...dates, dueDate: newTarget?.dates.dueDate ?? null});
  }

  function changeCertificate(): void {
    if (!surveyId) {
      const {nextWindowStart, nextWindowEnd} = getProposal(target);
      form.fillValues({nextWindowStart, nextWindowEnd});
    }
  }

  function chooseTarget(id: string | undefined): void {
    const newTarget = findById(targets, id);
    const isDescriptionTyped = description !== null && description !== target?.label;
    form.fillValues({
      ...NO_TARGET,
      ...newTarget?.targetIds,
      description: isDescriptionTyped ? description : (newTarget?.label ?? null),
    });
    form.fillValues(getProposal(newTarget));
  }

  const isCompleted = result === 'completed';
  return {
    form,
    targets,
    target,
    targetError: form.form.getFieldState('surveyId').error?.message,
    certificates: status.certificates.filter(certificate => canReferTo(certificate, visitId)),
    result,
    hasNextDate: isCompleted
      ? Boolean(itemId ?? surveyId)
      : result === 'postponed' && target !== undefined,
    hasNextWindow: isCompleted && Boolean(surveyId ?? certificateId),
    chooseTarget,
    changeCertificate,
    changeResult: () => form.fillValues(getProposal(target)),
  };
}
