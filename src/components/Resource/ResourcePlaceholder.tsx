import {useTranslation} from 'react-i18next';

import {i18n} from '@i18n/i18n';
import type {ResourceFailure, ResourceState} from '@infra/resourceState';

import {EmptyState} from '../EmptyState/EmptyState';
import type {IconName} from '../Icon/Icon';
import {Skeleton} from '../Skeleton/Skeleton';

const FAILURE_ICONS: Record<ResourceFailure, IconName> = {
  offline: 'cloud-off',
  forbidden: 'shield-lock',
  not_found: 'file-hidden',
  unexpected: 'alert-circle',
};

/** The data that a screen may show. Cached data is withheld once the server answers 403. */
export function getVisibleData<Data>({data, failure}: ResourceState<Data>): Data | undefined {
  return failure === 'forbidden' ? undefined : data;
}

/** Says in a few words why a resource has no data. */
export function describeAbsence({failure}: ResourceState<unknown>): string {
  return failure ? i18n.t(`common.failure.${failure}.title`) : i18n.t('common.loading');
}

/** Stands in for data that is absent, so that it never reads as an empty list. */
export function ResourcePlaceholder({resource}: {resource: ResourceState<unknown>}) {
  const {t} = useTranslation();
  const {failure, isFetching, refresh} = resource;
  if (failure === null) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={t(`common.failure.${failure}.title`)}
      message={t(`common.failure.${failure}.message`)}
      action={{label: t('common.retry'), isBusy: isFetching, onPress: () => void refresh()}}
    />
  );
}
