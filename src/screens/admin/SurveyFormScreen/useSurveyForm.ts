import {createPeriodicalSurveySchema, CYCLE_KINDS, proposeSurveyDates} from '@keelmark/core';

import {parseDateText} from '@components/DateField/DateField';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useFormValue, useRecordForm} from '../forms/useRecordForm';

export function useSurveyForm({record, status, visit}: ShipFormProps<'periodical_survey'>) {
  const today = useToday();
  const form = useRecordForm({
    entity: 'periodical_survey',
    record,
    schema: createPeriodicalSurveySchema,
    defaults: {
      name: null,
      certificateId: null,
      cycleKind: null,
      lastDate: null,
      dueDate: null,
      windowStart: null,
      windowEnd: null,
      continuous: false,
      visitId: visit?.id ?? null,
    },
    create: `/ships/${status.ship.id}/periodical-surveys`,
  });

  const cycleValue = useFormValue(form, 'cycleKind');
  const cycleKind = CYCLE_KINDS.find(kind => kind === cycleValue);
  const expiryDate = findById(status.certificates, useFormValue(form, 'certificateId'))?.expiryDate;
  const lastDate = parseDateText(useFormValue(form, 'lastDate')) ?? null;
  // Counting from the last survey proposes a missed window too, which then reads as overdue.
  const proposal =
    cycleKind && expiryDate
      ? proposeSurveyDates(cycleKind, {expiryDate, lastDate, referenceDate: lastDate ?? today})
      : undefined;

  return {form, fillProposal: proposal && (() => form.fillValues(proposal))};
}
