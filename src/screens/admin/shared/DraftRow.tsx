import type {DraftVisit} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {formatDate, joinFacts} from '@utils/formatting';

export function DraftRow({
  visit: {id, shipId, shipName, date, port, operations},
}: {
  visit: DraftVisit;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-document-edit"
      tone="amber"
      title={shipName}
      subtitle={joinFacts(
        formatDate(date),
        port,
        t('admin.visit.operationCount', {count: operations.length}),
      )}
      onPress={() => navigation.navigate('VisitEditor', {shipId, visitId: id})}
    />
  );
}
