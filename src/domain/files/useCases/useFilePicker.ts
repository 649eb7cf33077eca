import {useAccount} from '@infra/account';

import {acceptPickedFile} from '../pickedFiles';

/** Returns a function that picks a file, and resolves to null when the user cancels. */
export function useFilePicker(mimeTypes: readonly string[], maxBytes: number) {
  const account = useAccount();
  return async () =>
    acceptPickedFile(account, await account.device.pickers.pickFile(mimeTypes), maxBytes);
}
