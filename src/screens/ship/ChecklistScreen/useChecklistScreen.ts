import {useShipList} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

export function useChecklistScreen(shipId: string, checklistId: string) {
  return selectResource(useShipList(shipId, 'checklists'), checklists =>
    findById(checklists, checklistId),
  );
}
