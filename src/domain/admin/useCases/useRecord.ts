import {useLiveResource} from '@infra/useLiveResource';

import {
  getRecordPath,
  RECORD_SCHEMAS,
  type EditableEntity,
  type EditableRecords,
} from '../adminApi';

/** Reads a record from the server. Without an `id` it sends no request. */
export function useRecord<Entity extends EditableEntity>(
  entity: Entity,
  id: string | null | undefined,
) {
  return useLiveResource<EditableRecords[Entity]>(
    id ? getRecordPath(entity, id) : null,
    RECORD_SCHEMAS[entity],
  );
}
