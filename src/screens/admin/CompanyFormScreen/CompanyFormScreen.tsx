import {COMPANY_KINDS, createCompanySchema} from '@keelmark/core';
import {StackActions, useNavigation} from '@react-navigation/native';

import type {RouteProps} from '@routes/routeTypes';

import {OptionInput, StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {RecordLoader, type RecordFormProps} from '../forms/RecordLoader';
import {useRecordForm} from '../forms/useRecordForm';

function CompanyForm({record, returnTo}: RecordFormProps<'company'> & {returnTo?: string}) {
  const navigation = useNavigation();
  const form = useRecordForm({
    entity: 'company',
    record,
    schema: createCompanySchema,
    defaults: {name: null, kind: 'owner'},
    create: '/companies',
    onCreated: ({id}) =>
      navigation.dispatch(
        returnTo
          ? StackActions.popTo(returnTo, {companyId: id}, {merge: true})
          : StackActions.pop(),
      ),
  });
  return (
    <RecordFormScreen form={form}>
      <StringInput name="name" />
      <OptionInput name="kind" values={COMPANY_KINDS} />
    </RecordFormScreen>
  );
}

export function CompanyFormScreen({route}: RouteProps<'CompanyForm'>) {
  return (
    <RecordLoader {...route.params} entity="company">
      {props => <CompanyForm {...props} returnTo={route.params?.returnTo} />}
    </RecordLoader>
  );
}
