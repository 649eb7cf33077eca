import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

export function useCertificateScreen(shipId: string, certificateId: string) {
  const documents = useShipList(shipId, 'documents').data ?? [];
  return selectResource(useShipStatus(shipId), status => {
    const {certificates, periodicalSurveys} = status;
    const certificate = findById(certificates, certificateId);
    return (
      certificate && {
        certificate,
        surveys: periodicalSurveys.filter(survey => survey.certificateId === certificateId),
        status,
        otherCopies: documents.filter(
          copy => copy.certificateId === certificateId && copy.id !== certificate.documentId,
        ),
        linkedCertificates: certificates.filter(
          ({id}) => id === certificate.replacesId || id === certificate.replacedById,
        ),
      }
    );
  });
}
