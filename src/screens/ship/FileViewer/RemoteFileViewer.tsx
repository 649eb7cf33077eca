import {toCalendarDate} from '@keelmark/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Notice} from '@components/Notice/Notice';
import {PlaceholderScreen} from '@components/Resource/PlaceholderScreen';
import {getVisibleData} from '@components/Resource/ResourcePlaceholder';
import type {RemoteFile} from '@domain/files/offlineCopies';
import {useOpenedFile} from '@domain/files/useCases/useOpenedFile';
import type {ResourceState} from '@infra/resourceState';

import {FileViewer} from './FileViewer';

function OpenedFileViewer({file, notices}: {file: RemoteFile; notices: ReactNode}) {
  const {t} = useTranslation();
  const {isSaved, setSaved, ...loader} = useOpenedFile(file);
  const opened = loader.state.status === 'loaded' ? loader.state.result : undefined;
  return (
    <FileViewer
      shipId={file.shipId}
      title={file.title}
      sizeBytes={file.sizeBytes}
      loader={loader}
      notices={
        <>
          {notices}
          {opened?.isFromCache && (
            <Notice
              isStrip
              tone="blue"
              icon="download-circle"
              message={t('files.offlineCopy', {
                date: toCalendarDate(new Date(opened.copy.downloadedAt)),
              })}
            />
          )}
        </>
      }
      action={
        <Button
          isCompact
          variant={isSaved ? 'outline' : 'solid'}
          icon={isSaved ? 'check' : 'download'}
          label={t(isSaved ? 'files.savedOffline' : 'files.saveOffline')}
          onPress={() => setSaved(!isSaved)}
        />
      }
    />
  );
}

interface RemoteFileViewerProps {
  resource: ResourceState<RemoteFile>;
  notices?: ReactNode;
}

/** The viewer of a document or attachment, which it caches and can save offline. */
export function RemoteFileViewer({resource, notices}: RemoteFileViewerProps) {
  const {t} = useTranslation();
  const file = getVisibleData(resource);
  if (file) {
    return <OpenedFileViewer key={`${file.id}:${file.sha256}`} file={file} notices={notices} />;
  }
  return <PlaceholderScreen title={t('files.title')} resource={resource} />;
}
