import {CYCLE_KINDS} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import type {RouteProps} from '@routes/routeTypes';

import {CertificateInput} from '../forms/choiceInputs';
import {BooleanInput, DateInput, OptionInput, StringInput} from '../forms/inputs';
import {DueDateNotice, VisibilityNotice} from '../forms/notices';
import {canReferTo, getPublishingState} from '../forms/publishingState';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {useSurveyForm} from './useSurveyForm';

function SurveyForm(props: ShipFormProps<'periodical_survey'>) {
  const {t} = useTranslation();
  const {ship, certificates} = props.status;
  const {form, fillProposal} = useSurveyForm(props);
  const {isDraft, draftVisitId} = getPublishingState(props);
  return (
    <RecordFormScreen form={form} subtitle={ship.name}>
      <VisibilityNotice isDraft={isDraft} />
      <StringInput name="name" />
      <CertificateInput
        name="certificateId"
        isOptional
        certificates={certificates.filter(certificate => canReferTo(certificate, draftVisitId))}
      />
      <OptionInput name="cycleKind" values={CYCLE_KINDS} isOptional />
      <DateInput name="lastDate" isOptional />
      {fillProposal && (
        <Button
          variant="outline"
          isCompact
          icon="auto-fix"
          label={t('admin.survey.propose')}
          onPress={fillProposal}
        />
      )}
      <DateInput name="windowStart" isOptional />
      <DateInput name="windowEnd" isOptional />
      <DateInput name="dueDate" isOptional hint={t('admin.survey.dueHint')} />
      <DueDateNotice dueField="dueDate" windowEndField="windowEnd" />
      <BooleanInput name="continuous" />
    </RecordFormScreen>
  );
}

export function SurveyFormScreen({route}: RouteProps<'SurveyForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="periodical_survey">
      {props => <SurveyForm {...props} />}
    </ShipRecordLoader>
  );
}
