import {getCertificateValidity} from '@keelmark/core';

import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';

export function useDocumentScreen(shipId: string, documentId: string) {
  const today = useToday();
  const certificates = useShipStatus(shipId).data?.certificates;
  const resource = selectResource(useShipList(shipId, 'documents'), documents => {
    const document = findById(documents, documentId);
    return document && {...document, collection: 'documents' as const};
  });
  const certificate = findById(certificates, resource.data?.certificateId);
  return {resource, validity: certificate && getCertificateValidity(certificate, today)};
}
