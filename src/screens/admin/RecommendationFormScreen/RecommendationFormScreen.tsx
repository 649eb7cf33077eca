import {RECOMMENDATION_KINDS, RECOMMENDATION_STATUSES} from '@keelmark/core';

import type {RouteProps} from '@routes/routeTypes';

import {DateInput, OptionInput, StringInput} from '../forms/inputs';
import {VisibilityNotice} from '../forms/notices';
import {getPublishingState} from '../forms/publishingState';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {useRecommendationForm} from './useRecommendationForm';

function RecommendationForm(props: ShipFormProps<'recommendation'>) {
  const {form, isCleared, proposeClearedDate} = useRecommendationForm(props);
  const {isDraft, canDelete} = getPublishingState(props);
  return (
    <RecordFormScreen form={form} subtitle={props.status.ship.name} deletion={canDelete && {}}>
      <VisibilityNotice isDraft={isDraft} />
      <OptionInput name="kind" values={RECOMMENDATION_KINDS} />
      <StringInput name="number" inputProps={{autoCapitalize: 'characters', autoCorrect: false}} />
      <StringInput name="text" inputProps={{multiline: true}} />
      <DateInput name="imposedDate" />
      <DateInput name="dueDate" isOptional />
      <OptionInput name="status" values={RECOMMENDATION_STATUSES} onChanged={proposeClearedDate} />
      {isCleared && <DateInput name="clearedDate" isOptional />}
    </RecordFormScreen>
  );
}

export function RecommendationFormScreen({route}: RouteProps<'RecommendationForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="recommendation">
      {props => <RecommendationForm {...props} />}
    </ShipRecordLoader>
  );
}
