import {COMPANY_KINDS, createCompanySchema} from '@keelmark/core';

import type {RouteProps} from '@routes/routeTypes';

import {OptionInput, StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {RecordLoader, type RecordFormProps} from '../forms/RecordLoader';
import {useRecordForm} from '../forms/useRecordForm';

function CompanyForm({record}: RecordFormProps<'company'>) {
  const form = useRecordForm({
    entity: 'company',
    record,
    schema: createCompanySchema,
    defaults: {name: null, kind: 'owner'},
    create: '/companies',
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
      {props => <CompanyForm {...props} />}
    </RecordLoader>
  );
}
