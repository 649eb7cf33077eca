import {EXPORT_FORMATS} from '@keelmark/core';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {OfflineNotice} from '@components/OfflineNotice/OfflineNotice';
import {Sheet} from '@components/Sheet/Sheet';
import {Spinner} from '@components/Spinner/Spinner';
import {Text} from '@components/Text/Text';
import {useDeadlineExport} from '@domain/fleet/useCases/useDeadlineExport';
import {describeError} from '@i18n/describeError';
import {useIsOffline} from '@store/connectivityStore';
import type {DeadlineFilter} from '@store/filterStore';

const FORMAT_ICONS = {xlsx: 'file-excel', csv: 'file-delimited', ics: 'calendar-export'} as const;

interface ExportSheetProps {
  filter: DeadlineFilter;
  itemCount: number;
  onClose: () => void;
}

export function ExportSheet({filter, itemCount, onClose}: ExportSheetProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: useDeadlineExport(filter),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('planning.export.title')} height="55%" onClose={onClose}>
      <Text color="textSecond">{t('planning.export.message', {count: itemCount})}</Text>
      {isOffline && <OfflineNotice />}
      {!isOffline && error && <Notice tone="red" message={describeError(error)} />}
      <RowGroup>
        {EXPORT_FORMATS.map(format => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`planning.export.formats.${format}.title`)}
            subtitle={t(`planning.export.formats.${format}.hint`)}
            accessory={isPending && variables === format && <Spinner />}
            onPress={isPending ? undefined : () => mutate(format)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
