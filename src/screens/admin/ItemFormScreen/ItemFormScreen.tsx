import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@routes/routeTypes';

import {ChoiceInput} from '../forms/choiceInputs';
import {DateInput, StringInput} from '../forms/inputs';
import {VisibilityNotice} from '../forms/notices';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {useItemForm} from './useItemForm';

function ItemForm(props: ShipFormProps<'continuous_item'>) {
  const {t} = useTranslation();
  const {form, proposeDueDate, surveyChoices} = useItemForm(props);
  return (
    <RecordFormScreen form={form} subtitle={props.status.ship.name}>
      <VisibilityNotice isDraft={false} />
      <ChoiceInput
        name="surveyId"
        choices={surveyChoices}
        hint={surveyChoices.length === 0 ? t('admin.survey.itemHint') : undefined}
        isDisabled={Boolean(props.record)}
      />
      <StringInput name="code" inputProps={{autoCapitalize: 'characters', autoCorrect: false}} />
      <StringInput name="description" />
      <DateInput name="lastCreditedDate" isOptional onChanged={proposeDueDate} />
      <DateInput name="dueDate" />
    </RecordFormScreen>
  );
}

export function ItemFormScreen({route}: RouteProps<'ItemForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="continuous_item">
      {props => <ItemForm {...props} />}
    </ShipRecordLoader>
  );
}
