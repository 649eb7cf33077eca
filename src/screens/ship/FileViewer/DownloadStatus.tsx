import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/EmptyState/EmptyState';
import {ProgressBar} from '@components/ProgressBar/ProgressBar';
import {Spinner} from '@components/Spinner/Spinner';
import type {FileLoader} from '@domain/files/useCases/useFileLoader';
import {useIsOffline} from '@store/connectivityStore';

/** The progress or the failure of a download. `totalBytes` is undefined when it is not known. */
export function DownloadStatus({
  loader,
  totalBytes,
}: {
  loader: FileLoader<unknown>;
  totalBytes: number | undefined;
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {state, cancel, retry} = loader;

  if (state.status !== 'loading') {
    return (
      <EmptyState
        icon="file-alert"
        title={t(state.status === 'cancelled' ? 'files.downloadCancelled' : 'files.loadFailed')}
        message={isOffline ? t('common.needsConnection') : undefined}
        action={{variant: 'solid', label: t('common.retry'), onPress: retry}}
      />
    );
  }
  const doneBytes = state.receivedBytes;
  return (
    <EmptyState
      icon="file-download"
      title={t('files.downloading')}
      message={totalBytes ? t('files.progress', {doneBytes, totalBytes}) : undefined}
      action={{label: t('common.cancel'), onPress: cancel}}
    >
      {totalBytes ? (
        <ProgressBar fraction={doneBytes / totalBytes} label={t('files.downloading')} />
      ) : (
        <Spinner />
      )}
    </EmptyState>
  );
}
