import {
  CERTIFICATE_CATALOGUE,
  CERTIFICATE_KINDS,
  CERTIFICATE_STATUSES,
  type Certificate,
} from '@keelmark/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {SearchableChoiceList} from '@components/ChoiceField/ChoiceList';
import {Row} from '@components/Row/Row';
import type {RouteProps} from '@routes/routeTypes';

import {ChoiceButton} from '../forms/ChoiceButton';
import {CertificateInput} from '../forms/choiceInputs';
import {DateInput, OptionInput, StringInput} from '../forms/inputs';
import {EarlyExpiryNotice, VisibilityNotice} from '../forms/notices';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {SurveyOffers} from './SurveyOffers';
import {useCertificateForm} from './useCertificateForm';

const CATALOGUE_CHOICES = CERTIFICATE_CATALOGUE.map(({title, shortName}) => ({
  id: title,
  label: shortName,
  detail: title,
}));

function CertificateActions({
  certificate: {id, shipId, draft, replacedById},
}: {
  certificate: Certificate;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row flexWrap="wrap">
      <Button
        variant="outline"
        isCompact
        icon="file-upload"
        label={t('admin.certificate.uploadCopy')}
        onPress={() => navigation.navigate('DocumentForm', {shipId, certificateId: id})}
      />
      {!draft && !replacedById && (
        <Button
          variant="outline"
          isCompact
          icon="autorenew"
          label={t('admin.certificate.renew')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('CertificateForm', {shipId, replacesId: id}))
          }
        />
      )}
    </Row>
  );
}

function CertificateForm(props: ShipFormProps<'certificate'> & {replacesId: string | undefined}) {
  const {t} = useTranslation();
  const {record, status} = props;
  const {form, isDraft, canDelete, refreshProposals, keepTypedDate, ...proposals} =
    useCertificateForm(props);
  const replaceable = status.certificates.filter(
    ({id, draft, replacedById}) =>
      id === record?.replacesId || (id !== record?.id && !draft && !replacedById),
  );

  return (
    <RecordFormScreen form={form} subtitle={status.ship.name} deletion={canDelete && {}}>
      <VisibilityNotice isDraft={isDraft} />
      {record ? (
        <CertificateActions certificate={record} />
      ) : (
        <ChoiceButton
          icon="auto-fix"
          label={t('admin.certificate.catalogue')}
          renderChoices={choose => (
            <SearchableChoiceList choices={CATALOGUE_CHOICES} onChoose={choose} />
          )}
          onChoose={proposals.startFromCatalogue}
        />
      )}
      {replaceable.length > 0 && (
        <CertificateInput
          name="replacesId"
          hint={record ? undefined : t('admin.certificate.replacesHint')}
          isOptional
          certificates={replaceable}
          onChanged={proposals.startFromReplaced}
        />
      )}
      <StringInput name="title" />
      <OptionInput name="kind" values={CERTIFICATE_KINDS} />
      <DateInput name="issueDate" onChanged={refreshProposals} />
      <DateInput
        name="expiryDate"
        isOptional
        hint={t('admin.certificate.expiryHint')}
        onChanged={value => keepTypedDate('expiryDate', value)}
      />
      <EarlyExpiryNotice />
      <DateInput name="lastEndorsedDate" isOptional onChanged={refreshProposals} />
      <DateInput
        name="windowStart"
        isOptional
        hint={t('admin.certificate.windowHint')}
        onChanged={value => keepTypedDate('windowStart', value)}
      />
      <DateInput
        name="windowEnd"
        isOptional
        onChanged={value => keepTypedDate('windowEnd', value)}
      />
      <OptionInput name="status" values={CERTIFICATE_STATUSES} />
      <SurveyOffers state={proposals.surveyOffers} isDraft={isDraft} />
    </RecordFormScreen>
  );
}

export function CertificateFormScreen({route}: RouteProps<'CertificateForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="certificate">
      {props => <CertificateForm {...props} replacesId={route.params.replacesId} />}
    </ShipRecordLoader>
  );
}
