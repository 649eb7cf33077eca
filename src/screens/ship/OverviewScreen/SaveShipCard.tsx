import type {ShipStatus} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {Fact} from '@components/Fact/Fact';
import {ProgressBar} from '@components/ProgressBar/ProgressBar';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import {useSavedShip} from '@domain/ship/useCases/useSavedShip';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useIsOffline} from '@store/connectivityStore';

export function SaveShipCard({status}: {status: ShipStatus}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {isRequested, isDownloading, fileCount, savedCount, totalBytes, savedBytes, save, remove} =
    useSavedShip(status);
  const saving = useAsyncAction(save);
  const removal = useAsyncAction(remove);
  if (fileCount === 0) {
    return null;
  }

  const isPartial = isRequested && savedCount < fileCount;
  const progress = t('files.saveShip.progress', {savedCount, fileCount});
  return (
    <Card>
      <Row flexWrap="wrap">
        <Box flexGrow={1} flexShrink={1} flexBasis="30%">
          {isRequested && !isPartial && (
            <Fact icon="check-circle" color="green" text={t('files.savedOffline')} />
          )}
          <Text variant="smallMedium">
            {t('files.saveShip.summary', {count: fileCount, sizeBytes: totalBytes})}
          </Text>
        </Box>
        {isRequested ? (
          <Button
            variant="text"
            isCompact
            label={t(isPartial ? 'common.cancel' : 'files.saveShip.remove')}
            isDisabled={isOffline}
            onPress={removal.run}
          />
        ) : (
          <Button
            variant="outline"
            isCompact
            icon="download"
            label={t('files.saveShip.action')}
            isDisabled={isOffline}
            onPress={saving.run}
          />
        )}
      </Row>
      {!isRequested && !isOffline && <Text variant="small">{t('files.saveShip.hint')}</Text>}
      {!isRequested && isOffline && (
        <Fact icon="cloud-off" color="amber" text={t('common.needsConnection')} />
      )}
      {isPartial && (
        <>
          <ProgressBar fraction={savedBytes / totalBytes} label={progress} />
          <Text variant="smallMedium">{progress}</Text>
        </>
      )}
      {isPartial && !isDownloading && (
        <>
          <Fact icon="pause-circle" color="amber" text={t('files.saveShip.paused')} />
          <Button
            variant="outline"
            label={t('files.saveShip.resume')}
            isDisabled={isOffline}
            onPress={saving.run}
          />
        </>
      )}
    </Card>
  );
}
