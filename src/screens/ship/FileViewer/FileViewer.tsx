import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {IconButton} from '@components/IconButton/IconButton';
import {Row} from '@components/Row/Row';
import {ScrollContent} from '@components/ScrollContent/ScrollContent';
import {Text} from '@components/Text/Text';
import type {LocalFile} from '@domain/files/localFile';
import type {FileLoader} from '@domain/files/useCases/useFileLoader';
import {LAYOUT} from '@theme/theme';

import {ShipScreen} from '../shared/ShipScreen';
import {DownloadStatus} from './DownloadStatus';
import {FileContent} from './FileContent';
import {useFileViewer} from './useFileViewer';

interface FileViewerProps {
  shipId: string;
  title: string;
  loader: FileLoader<{localFile: LocalFile}>;
  sizeBytes?: number;
  /** Strips shown above the content. */
  notices?: ReactNode;
  /** A button beside the zoom controls. */
  action?: ReactNode;
}

export function FileViewer({shipId, title, loader, sizeBytes, notices, action}: FileViewerProps) {
  const {t} = useTranslation();
  const viewer = useFileViewer();
  const file = loader.state.status === 'loaded' ? loader.state.result.localFile : undefined;

  const controls = file && (
    <Row gap="none" flexWrap="wrap">
      <IconButton
        icon="magnify-minus"
        label={t('files.zoomOut')}
        isDisabled={!viewer.canZoomOut}
        onPress={viewer.zoomOut}
      />
      <IconButton
        icon="magnify-plus"
        label={t('files.zoomIn')}
        isDisabled={!viewer.canZoomIn}
        onPress={viewer.zoomIn}
      />
      <Box flexGrow={1} paddingHorizontal="xxs">
        {viewer.position && (
          <Text variant="smallMedium">{t('files.pagePosition', viewer.position)}</Text>
        )}
      </Box>
      {action}
    </Row>
  );

  return (
    <ShipScreen
      shipId={shipId}
      title={title}
      maxWidth={LAYOUT.tableWidth}
      actions={
        file && [
          {
            icon: 'share-variant',
            label: t('files.share'),
            isBusy: viewer.sharing.isRunning,
            onPress: () => viewer.sharing.run(file),
          },
        ]
      }
      footer={controls}
    >
      {notices}
      <Box flex={1}>
        {file ? (
          <FileContent file={file} viewer={viewer} />
        ) : (
          <ScrollContent>
            <DownloadStatus loader={loader} totalBytes={sizeBytes} />
          </ScrollContent>
        )}
      </Box>
    </ShipScreen>
  );
}
