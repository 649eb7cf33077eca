import {OPERATION_RESULTS} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {ChoiceField} from '@components/ChoiceField/ChoiceField';
import {SearchableChoiceList} from '@components/ChoiceField/ChoiceList';
import {Text} from '@components/Text/Text';
import type {RouteProps} from '@routes/routeTypes';

import {CertificateInput} from '../forms/choiceInputs';
import {DateInput, OptionInput, StringInput} from '../forms/inputs';
import {DueDateNotice} from '../forms/notices';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {useOperationForm} from './useOperationForm';

function OperationForm(props: ShipFormProps<'operation'> & {visitId: string}) {
  const {t} = useTranslation();
  const {form, targets, target, result, hasNextDate, hasNextWindow, ...operation} =
    useOperationForm(props);
  // Only the wording of a published operation can change.
  const isDisabled = props.visit?.published;

  return (
    <RecordFormScreen form={form} subtitle={props.status.ship.name} deletion={!isDisabled && {}}>
      <ChoiceField
        label={t('admin.operation.target')}
        isOptional
        isDisabled={isDisabled}
        error={operation.targetError}
        valueLabel={target?.label}
        onChoose={choice => operation.chooseTarget(choice?.id)}
        renderChoices={choose => <SearchableChoiceList choices={targets} onChoose={choose} />}
      />
      <StringInput name="description" />
      <OptionInput
        name="result"
        values={OPERATION_RESULTS}
        isDisabled={isDisabled}
        hint={result === 'partial' ? t('admin.operation.partialHint') : undefined}
        onChanged={operation.changeResult}
      />
      <CertificateInput
        name="certificateId"
        label={t('fields.certificateTitle')}
        isOptional
        isDisabled={isDisabled}
        certificates={operation.certificates}
        onChanged={operation.changeCertificate}
      />
      {hasNextWindow && (
        <>
          <Text variant="small">{t('admin.operation.proposalHint')}</Text>
          <DateInput name="nextWindowStart" isOptional isDisabled={isDisabled} />
          <DateInput name="nextWindowEnd" isOptional isDisabled={isDisabled} />
        </>
      )}
      {hasNextDate && (
        <DateInput
          name="nextDueDate"
          label={result === 'postponed' ? t('admin.operation.postponedTo') : undefined}
          isOptional
          isDisabled={isDisabled}
        />
      )}
      <DueDateNotice dueField="nextDueDate" windowEndField="nextWindowEnd" />
    </RecordFormScreen>
  );
}

export function OperationFormScreen({route}: RouteProps<'OperationForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="operation">
      {props => <OperationForm {...props} visitId={route.params.visitId} />}
    </ShipRecordLoader>
  );
}
