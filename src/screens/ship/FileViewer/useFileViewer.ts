import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LocalFile} from '@domain/files/localFile';
import {useFileSharing} from '@domain/files/useCases/useFileSharing';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {UserFacingError} from '@i18n/describeError';
import type {PdfFailure} from '@infra/device/views';

const ZOOM_LEVELS = [1, 1.5, 2, 3];

export type FileViewerState = ReturnType<typeof useFileViewer>;

export function useFileViewer() {
  const {t} = useTranslation();
  const {shareFile, openInSystemViewer} = useFileSharing();
  const [zoomIndex, setZoomIndex] = useState(0);
  const [position, setPosition] = useState<{pageNumber: number; pageCount: number}>();
  const [failure, setFailure] = useState<PdfFailure>();
  const [password, setPassword] = useState<string>();

  return {
    zoom: ZOOM_LEVELS[zoomIndex] ?? 1,
    canZoomIn: zoomIndex < ZOOM_LEVELS.length - 1,
    canZoomOut: zoomIndex > 0,
    zoomIn: () => setZoomIndex(zoomIndex + 1),
    zoomOut: () => setZoomIndex(zoomIndex - 1),
    position,
    setPosition,
    failure,
    setFailure,
    password,
    submitPassword: (value: string) => {
      setPassword(value);
      setFailure(undefined);
    },
    sharing: useAsyncAction(shareFile),
    systemViewer: useAsyncAction(async (file: LocalFile) => {
      if (!(await openInSystemViewer(file))) {
        throw new UserFacingError(t('files.noViewer'));
      }
    }),
  };
}
