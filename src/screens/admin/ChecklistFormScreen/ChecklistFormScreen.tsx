import type {ChecklistSummary} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import type {RouteProps} from '@routes/routeTypes';
import {formatDate, joinFacts} from '@utils/formatting';

import {ChoiceButton} from '../forms/ChoiceButton';
import {StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {RemoteChoiceList} from '../shared/RemoteChoiceList';
import {QuestionCard} from './QuestionCard';
import {useChecklistForm} from './useChecklistForm';

function ChecklistForm(props: ShipFormProps<'checklist'> & {visitId: string}) {
  const {t} = useTranslation();
  const {form, itemKeys, templateLoading, ...checklist} = useChecklistForm(props);
  const isPublished = props.visit?.published ?? false;
  const toChoice = ({
    id,
    title,
    shipName,
    visitDate,
    visitPort,
    questionCount,
  }: ChecklistSummary) => ({
    id,
    label: title,
    detail: joinFacts(
      shipName,
      formatDate(visitDate),
      visitPort,
      t('ship.checklists.questionCount', {count: questionCount}),
    ),
  });

  return (
    <RecordFormScreen form={form} subtitle={props.status.ship.name} deletion={!isPublished && {}}>
      {!props.record && (
        <ChoiceButton
          icon="auto-fix"
          label={t('admin.checklist.template')}
          isBusy={templateLoading.isRunning}
          onChoose={templateLoading.run}
          renderChoices={choose => (
            <RemoteChoiceList
              endpoint={ADMIN_LISTS.checklists}
              searchLabel={t('admin.checklist.search')}
              toChoice={toChoice}
              onChoose={choose}
            />
          )}
        />
      )}
      <StringInput name="title" />
      {itemKeys.map((key, index) => (
        <QuestionCard
          key={key}
          index={index}
          isPublished={isPublished}
          onRemove={() => checklist.removeItem(index)}
        />
      ))}
      {!isPublished && (
        <>
          <Button
            variant="outline"
            icon="plus"
            label={t('admin.checklist.addQuestion')}
            onPress={checklist.addItem}
          />
          <Button
            variant="text"
            isCompact
            icon="check-all"
            label={t('admin.checklist.answerRest')}
            onPress={checklist.answerRemainingYes}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

export function ChecklistFormScreen({route}: RouteProps<'ChecklistForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="checklist">
      {props => <ChecklistForm {...props} visitId={route.params.visitId} />}
    </ShipRecordLoader>
  );
}
