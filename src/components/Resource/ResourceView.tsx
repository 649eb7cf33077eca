import type {ReactNode} from 'react';

import type {ResourceState} from '@infra/resourceState';

import {ScrollContent} from '../ScrollContent/ScrollContent';
import {getVisibleData, ResourcePlaceholder} from './ResourcePlaceholder';
import {useRefreshControl} from './useRefreshControl';

interface ResourceViewProps<Data> {
  resource: ResourceState<Data>;
  children: (data: Data) => ReactNode;
}

/** A scrolling view of one resource, with its loading and failure states and pull to refresh. */
export function ResourceView<Data>({resource, children}: ResourceViewProps<Data>) {
  const data = getVisibleData(resource);
  return (
    <ScrollContent refreshControl={useRefreshControl(resource)}>
      {data === undefined ? <ResourcePlaceholder resource={resource} /> : children(data)}
    </ScrollContent>
  );
}
