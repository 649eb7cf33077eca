import {EXPORT_MIMES, type ExportFormat} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {appendQuery} from '@api/paths';
import {useAccount} from '@infra/account';
import {useToday} from '@store/clockStore';
import type {DeadlineFilter} from '@store/filterStore';

import {downloadGeneratedFile} from '../../files/generatedFiles';
import {copyForSharing} from '../../files/localFile';

/** Returns a function that exports the filtered due table and opens the share sheet. */
export function useDeadlineExport({states, shipIds, from, to}: DeadlineFilter) {
  const {t} = useTranslation();
  const account = useAccount();
  const today = useToday();
  return async (format: ExportFormat) => {
    const file = await downloadGeneratedFile(account, {
      apiPath: appendQuery(`/fleet/due.${format}`, {
        today,
        state: states.join(),
        shipId: shipIds.join(),
        from,
        to,
      }),
      title: `${t('fleet.due.title')} ${today}`,
      mime: EXPORT_MIMES[format],
    });
    await account.device.sharing.shareFile(await copyForSharing(account, file));
  };
}
