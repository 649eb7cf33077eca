import {useTranslation} from 'react-i18next';

import {Fact} from '@components/Fact/Fact';
import {useIsSavedOffline} from '@domain/files/useCases/useOfflineIndex';

export function SavedMark({documentId}: {documentId: string | null}) {
  const {t} = useTranslation();
  return (
    useIsSavedOffline(documentId) && (
      <Fact icon="download-circle" color="green" text={t('files.savedOffline')} />
    )
  );
}
