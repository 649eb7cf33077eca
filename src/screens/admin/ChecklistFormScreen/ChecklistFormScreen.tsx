import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import type {RouteProps} from '@routes/routeTypes';

import {StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {TemplateButton} from '../forms/TemplateButton';
import {QuestionCard} from './QuestionCard';
import {useChecklistForm} from './useChecklistForm';

function ChecklistForm(props: ShipFormProps<'checklist'> & {visitId: string}) {
  const {t} = useTranslation();
  const {form, itemKeys, templates, ...checklist} = useChecklistForm(props);
  const isPublished = props.visit?.published ?? false;
  return (
    <RecordFormScreen form={form} subtitle={props.status.ship.name} deletion={!isPublished && {}}>
      {!props.record && templates.length > 0 && (
        <TemplateButton
          label={t('admin.checklist.template')}
          choices={templates}
          onChoose={checklist.startFromChecklist}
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
