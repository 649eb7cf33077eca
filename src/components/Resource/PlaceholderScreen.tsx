import type {ResourceState} from '@infra/resourceState';

import {Screen} from '../Screen/Screen';
import {ScrollContent} from '../ScrollContent/ScrollContent';
import type {TopBarProps} from '../TopBar/TopBar';
import {ResourcePlaceholder} from './ResourcePlaceholder';

/** Stands in for a screen that cannot be built until `resource` has loaded. */
export function PlaceholderScreen({
  resource,
  ...topBar
}: TopBarProps & {resource: ResourceState<unknown>}) {
  return (
    <Screen {...topBar}>
      <ScrollContent>
        <ResourcePlaceholder resource={resource} />
      </ScrollContent>
    </Screen>
  );
}
