import type {ShipDocument} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {Pill} from '@components/Pill/Pill';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {formatDate, formatDayOf, formatFileSize, joinFacts} from '@utils/formatting';

import {SavedMark} from './SavedMark';
import {useShipNavigation} from './useShipNavigation';

export function DocumentRow({document}: {document: ShipDocument}) {
  const {t} = useTranslation();
  const {id, shipId, title, mime, sizeBytes, visitDate, createdAt} = document;
  const {openDocument} = useShipNavigation(shipId);
  return (
    <ListRow
      icon={mime === 'application/pdf' ? 'file-pdf-box' : 'text-box'}
      title={title}
      subtitle={joinFacts(
        visitDate ? formatDate(visitDate) : formatDayOf(createdAt),
        t(`enums.documentFormat.${mime}`),
        formatFileSize(sizeBytes),
      )}
      footer={
        <>
          {document.draft && <StateBadge state="draft" />}
          {document.superseded && <Pill tone="grey" label={t('files.supersededCopy')} />}
          <SavedMark documentId={id} />
        </>
      }
      onPress={() => openDocument(id)}
    />
  );
}
