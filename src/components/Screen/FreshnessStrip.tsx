import {useTranslation} from 'react-i18next';

import type {ResourceState} from '@infra/resourceState';
import {useStorageStore} from '@store/storageStore';

import {Notice} from '../Notice/Notice';

/** Says so whenever the data on screen may not be the whole, current, stored record. */
export function FreshnessStrip({resource}: {resource: ResourceState<unknown>}) {
  const {t} = useTranslation();
  const hasWriteFailed = useStorageStore(state => state.hasWriteFailed);
  const {data, fetchedAt, failure, isOutdated, isComplete, isFetching, refresh} = resource;
  if (data === undefined || fetchedAt === null || failure === 'forbidden') {
    return null;
  }

  const retry = {label: t('common.retry'), onPress: () => void refresh()};
  return (
    <>
      {failure === 'offline' && (
        <Notice
          isStrip
          tone="amber"
          icon="cloud-off"
          message={t('common.offlineSince', {fetchedAt})}
          action={retry}
        />
      )}
      {failure === 'unexpected' && (
        <Notice
          isStrip
          tone="amber"
          message={t('common.updateFailed', {fetchedAt})}
          action={retry}
        />
      )}
      {hasWriteFailed && <Notice isStrip tone="amber" message={t('common.notStored')} />}
      {isOutdated && (
        <Notice
          isStrip
          tone="amber"
          icon="update"
          message={t(isFetching ? 'common.updating' : 'common.outdated')}
        />
      )}
      {!isComplete && (
        <Notice
          isStrip
          tone="amber"
          icon="progress-download"
          message={t(isFetching ? 'common.stillLoading' : 'common.incomplete')}
        />
      )}
    </>
  );
}
