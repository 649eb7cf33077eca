import {
  findMatchingDocument,
  MAX_DOCUMENT_BYTES,
  verifiedCopySchema,
  type ShipDocument,
  type VerifiedCopy,
} from '@keelmark/core';

import {appendQuery} from '@api/paths';
import {hasErrorCode} from '@api/requestError';
import {useAccount} from '@infra/account';
import {useIsOffline} from '@store/connectivityStore';

import type {StagedFile} from '../../files/pickedFiles';
import {useFilePicker} from '../../files/useCases/useFilePicker';

export interface CheckedFile extends Pick<StagedFile, 'name' | 'sizeBytes'> {
  sha256: string;
  /** Set when only the server knew the hash, such as for a document of another ship. */
  serverMatch?: VerifiedCopy;
}

/** Returns a function that picks a file and hashes it. Only the hash ever leaves the device. */
export function useCopyVerification(documents: readonly ShipDocument[]) {
  const {api, device} = useAccount();
  const isOffline = useIsOffline();
  const pickFile = useFilePicker(['application/pdf'], MAX_DOCUMENT_BYTES);

  async function findOnServer(sha256: string): Promise<VerifiedCopy | undefined> {
    try {
      return await api.request(
        'GET',
        appendQuery('/documents/verify', {sha256}),
        verifiedCopySchema,
      );
    } catch (error) {
      if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'offline')) {
        return undefined;
      }
      throw error;
    }
  }

  return async (): Promise<CheckedFile | null> => {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    const sha256 = await device.files.computeSha256(file.path);
    await device.files.removePath(file.path);
    const needsServer = !isOffline && !findMatchingDocument(documents, sha256);
    return {...file, sha256, serverMatch: needsServer ? await findOnServer(sha256) : undefined};
  };
}
