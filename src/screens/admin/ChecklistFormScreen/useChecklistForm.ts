import {createChecklistSchema, type ChecklistAnswer} from '@keelmark/core';
import {useFieldArray} from 'react-hook-form';

import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useAsyncAction} from '@hooks/useAsyncAction';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useRecordForm} from '../forms/useRecordForm';

/** A question starts unanswered, so that no answer is recorded by default. */
const EMPTY_ITEM = {question: '', answer: null, remark: ''};

export function useChecklistForm({
  record,
  visitId,
}: ShipFormProps<'checklist'> & {visitId: string}) {
  const {fetchRecord} = useRecordWrites();
  const form = useRecordForm({
    entity: 'checklist',
    record,
    schema: createChecklistSchema,
    defaults: {title: null, items: [EMPTY_ITEM]},
    toValues: ({title, items}) => ({
      title,
      items: items.map(({question, answer, remark}) => ({question, answer, remark})),
    }),
    create: `/surveys/${visitId}/checklists`,
  });
  const {fields, append, remove, replace} = useFieldArray({control: form.control, name: 'items'});
  const getItems = () =>
    form.form.getValues('items') as {question: string; answer: ChecklistAnswer | null}[];

  /** Adds the questions of an earlier checklist after those that the user has typed. */
  async function startFromChecklist(id: string): Promise<void> {
    const {title, items} = await fetchRecord('checklist', id);
    form.fillValues({title: form.form.getValues('title') ?? title});
    replace([
      ...getItems().filter(({question}) => question !== ''),
      ...items.map(({question}) => ({...EMPTY_ITEM, question})),
    ]);
  }

  return {
    form,
    itemKeys: fields.map(({id}) => id),
    templateLoading: useAsyncAction(startFromChecklist),
    addItem: () => append(EMPTY_ITEM),
    removeItem: remove,
    answerRemainingYes: () =>
      replace(getItems().map(item => ({...item, answer: item.answer ?? 'yes'}))),
  };
}
