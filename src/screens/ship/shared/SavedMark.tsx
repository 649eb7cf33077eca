import {useTranslation} from 'react-i18next';

import {Fact} from '@components/Fact/Fact';
import {useIsSavedOffline, useOfflineIndex} from '@domain/files/useCases/useOfflineIndex';
import {useIsOffline} from '@store/connectivityStore';

/** Marks a saved document and, while offline, one that cannot be opened. */
export function SavedMark({documentId}: {documentId: string | null}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isSaved = useIsSavedOffline(documentId);
  const isMissing = useOfflineIndex(({copies}) => documentId !== null && !(documentId in copies));
  if (isSaved) {
    return <Fact icon="download-circle" color="green" text={t('files.savedOffline')} />;
  }
  return (
    isOffline && isMissing && <Fact icon="cloud-off" color="amber" text={t('files.notOnDevice')} />
  );
}
