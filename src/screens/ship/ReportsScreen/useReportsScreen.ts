import {isReport} from '@domain/ship/shipSections';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';

const KIND_ORDER = ['narrative_report', 'certificate_copy', 'other'];

export function useReportsScreen(shipId: string) {
  return selectResource(useShipList(shipId, 'documents'), documents =>
    KIND_ORDER.flatMap(kind =>
      documents.filter(document => document.kind === kind && isReport(document)),
    ),
  );
}
