import {createVisitSchema} from '@keelmark/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@routes/routeTypes';
import {useToday} from '@store/clockStore';

import {DateInput, StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {useRecordForm} from '../forms/useRecordForm';

function VisitForm({record, status: {ship}}: ShipFormProps<'visit'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useRecordForm({
    entity: 'visit',
    record,
    schema: createVisitSchema,
    defaults: {date: useToday(), port: null, surveyorCode: null},
    create: `/ships/${ship.id}/surveys`,
    onCreated: ({id}) =>
      navigation.dispatch(StackActions.replace('VisitEditor', {shipId: ship.id, visitId: id})),
  });
  return (
    <RecordFormScreen
      form={form}
      subtitle={ship.name}
      deletion={!record?.published && {screenCount: 2, message: t('admin.visit.deleteMessage')}}
    >
      <DateInput name="date" isDisabled={record?.published} />
      <StringInput name="port" />
      <StringInput
        name="surveyorCode"
        isOptional
        inputProps={{autoCapitalize: 'characters', autoCorrect: false}}
      />
    </RecordFormScreen>
  );
}

export function VisitFormScreen({route}: RouteProps<'VisitForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="visit">
      {props => <VisitForm {...props} />}
    </ShipRecordLoader>
  );
}
