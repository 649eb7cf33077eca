import {CLASS_STATUSES} from '@keelmark/core';

import type {RouteProps} from '@routes/routeTypes';

import {DateInput, OptionInput, StringInput} from '../forms/inputs';
import {VisibilityNotice} from '../forms/notices';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {useClassForm} from './useClassForm';

function ClassForm(props: ShipFormProps<'class_record'>) {
  const {form, isStatusChanging, proposeStatusDate} = useClassForm(props);
  return (
    <RecordFormScreen form={form} subtitle={props.status.ship.name} deletion={false}>
      <VisibilityNotice isDraft={false} />
      <OptionInput name="status" values={CLASS_STATUSES} onChanged={proposeStatusDate} />
      {isStatusChanging && <DateInput name="statusDate" />}
      {isStatusChanging && <StringInput name="statusReason" inputProps={{multiline: true}} />}
      <StringInput name="notation" isOptional inputProps={{autoCorrect: false, multiline: true}} />
      <DateInput name="classEntryDate" isOptional />
    </RecordFormScreen>
  );
}

export function ClassFormScreen({route}: RouteProps<'ClassForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="class_record">
      {props => <ClassForm {...props} />}
    </ShipRecordLoader>
  );
}
