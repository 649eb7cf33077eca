import {useTranslation} from 'react-i18next';

import type {useUploadProgress} from '@hooks/useUploadProgress';

import {Box} from '../Box/Box';
import {Button} from '../Button/Button';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {ProgressBar} from './ProgressBar';

interface UploadProgressProps {
  upload: ReturnType<typeof useUploadProgress>;
  totalBytes: number | undefined;
}

export function UploadProgress({upload: {sentBytes, cancel}, totalBytes}: UploadProgressProps) {
  const {t} = useTranslation();
  if (sentBytes === null || totalBytes === undefined) {
    return null;
  }
  const doneBytes = Math.min(sentBytes, totalBytes);
  return (
    <Row>
      <Box flex={1} gap="xxs">
        <ProgressBar fraction={doneBytes / totalBytes} label={t('files.uploading')} />
        <Text variant="small">
          {doneBytes < totalBytes
            ? t('files.progress', {doneBytes, totalBytes})
            : t('files.awaitingServer')}
        </Text>
      </Box>
      <Button variant="text" isCompact label={t('common.cancel')} onPress={cancel} />
    </Row>
  );
}
