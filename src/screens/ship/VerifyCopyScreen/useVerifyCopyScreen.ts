import {findMatchingDocument, type VerifiedCopy} from '@keelmark/core';
import {useMutation} from '@tanstack/react-query';

import {useCopyVerification} from '@domain/ship/useCases/useCopyVerification';
import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {combineResources} from '@infra/resourceState';
import {findById} from '@utils/lists';

export function useVerifyCopyScreen(shipId: string) {
  const resource = combineResources(useShipStatus(shipId), useShipList(shipId, 'documents'));
  const [status, documents = []] = resource.data ?? [];
  const checking = useMutation({mutationFn: useCopyVerification(documents)});
  const file = checking.data;

  // Derived on each render, so that the verdict follows the records as they are refreshed.
  const document = file && findMatchingDocument(documents, file.sha256);
  const match: VerifiedCopy | undefined =
    document && status
      ? {
          document,
          ship: status.ship,
          certificate: findById(status.certificates, document.certificateId) ?? null,
        }
      : file?.serverMatch;

  function checkFile(): void {
    void resource.refresh();
    checking.mutate();
  }

  return {resource, file, match, checkFile, isChecking: checking.isPending, error: checking.error};
}
