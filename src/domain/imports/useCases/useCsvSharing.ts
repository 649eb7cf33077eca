import {createFileName, formatCsv} from '@keelmark/core';

import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAccount} from '@infra/account';

/** Offers `rows` as a CSV file in the system's share sheet, from which it can be saved. */
export function useCsvSharing() {
  const {device, temporaryDirectory} = useAccount();
  return useAsyncAction(async (title: string, rows: readonly (readonly unknown[])[]) => {
    const path = `${temporaryDirectory}/${createFileName(title, 'text/csv')}`;
    await device.files.createDirectory(temporaryDirectory);
    await device.files.writeText(path, formatCsv(rows));
    await device.sharing.shareFile({path, mime: 'text/csv'});
  });
}
