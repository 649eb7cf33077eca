import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {ProgressBar} from '@components/ProgressBar/ProgressBar';
import {UploadProgress} from '@components/ProgressBar/UploadProgress';
import {Text} from '@components/Text/Text';
import type {ImportRun} from '@domain/imports/useCases/useImportRun';

/** The upload, which can be cancelled, and then the server's progress through the rows. */
export function RunProgress({run: {upload, progress, totalBytes}}: {run: ImportRun}) {
  const {t} = useTranslation();
  if (upload.sentBytes === null || (!progress && upload.sentBytes < totalBytes)) {
    return <UploadProgress upload={upload} totalBytes={totalBytes} />;
  }
  return (
    <Box gap="xxs">
      <ProgressBar
        fraction={progress?.rowCount ? progress.processedRowCount / progress.rowCount : 0}
        label={t('imports.progress.label')}
      />
      <Text variant="small">
        {progress ? t('imports.progress.rows', progress) : t('imports.progress.waiting')}
      </Text>
    </Box>
  );
}
