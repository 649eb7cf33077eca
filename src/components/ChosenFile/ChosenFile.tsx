import {useTranslation} from 'react-i18next';

import {formatFileSize} from '@utils/formatting';

import {Card} from '../Card/Card';
import {ListRow} from '../ListRow/ListRow';

export function ChosenFile({file}: {file: {name: string | null; sizeBytes: number}}) {
  const {t} = useTranslation();
  return (
    <Card paddingVertical="xs">
      <ListRow
        icon="file"
        title={file.name ?? t('attachments.unnamedFile')}
        subtitle={formatFileSize(file.sizeBytes)}
      />
    </Card>
  );
}
