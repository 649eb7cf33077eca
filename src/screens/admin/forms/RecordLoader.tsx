import type {ShipStatus, Visit} from '@keelmark/core';
import {useState, type ReactNode} from 'react';

import {PlaceholderScreen} from '@components/Resource/PlaceholderScreen';
import type {EditableEntity, EditableRecords} from '@domain/admin/adminApi';
import {useRecord} from '@domain/admin/useCases/useRecord';
import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {combineResources, selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

import {useRefreshOnMount} from '../shared/useRefreshOnMount';
import {getFormTitle} from './RecordFormScreen';

interface LoaderProps<Entity extends EditableEntity, FormProps> {
  entity: Entity;
  /** Absent for a new record. */
  id?: string;
  children: (props: FormProps) => ReactNode;
}

export interface RecordFormProps<Entity extends EditableEntity> {
  record: EditableRecords[Entity] | undefined;
}

export interface ShipFormProps<Entity extends EditableEntity> extends RecordFormProps<Entity> {
  status: ShipStatus;
  /** The visit from whose editor the form was opened. */
  visit: Visit | undefined;
}

/**
 * Keeps the first defined `value` for each `key`. A later fetch must neither unmount a form nor,
 * after a partly failed save, change the writes that remain.
 */
function useSnapshot<Value>(key: string | undefined, value: Value | undefined): Value | undefined {
  const [snapshot, setSnapshot] = useState({key, value});
  if (snapshot.key !== key || (snapshot.value === undefined && value !== undefined)) {
    setSnapshot({key, value});
  }
  return snapshot.value;
}

/** Renders a form once the record that it edits has been read from the server. */
export function RecordLoader<Entity extends EditableEntity>({
  entity,
  id,
  children,
}: LoaderProps<Entity, RecordFormProps<Entity>>) {
  const resource = useRecord(entity, id);
  const record = useSnapshot(id, resource.data);
  if (id && !record) {
    return <PlaceholderScreen tone="green" title={getFormTitle(entity, id)} resource={resource} />;
  }
  return children({record});
}

/** Like `RecordLoader`, and reads the ship's records alongside, for choices and proposals. */
export function ShipRecordLoader<Entity extends EditableEntity>(
  props: LoaderProps<Entity, ShipFormProps<Entity>> & {shipId: string; visitId?: string},
) {
  const {entity, id, shipId, visitId, children} = props;
  const recordResource = useRecord(entity, id);
  const shipResource = selectResource(
    combineResources(useShipStatus(shipId), useShipList(shipId, 'surveys')),
    ([status, visits]) => {
      const visit = findById(visits, visitId);
      // Without its visit, a record meant as a draft would be published by saving it.
      return visitId && !visit ? undefined : {status, visit};
    },
  );
  const isRefreshed = useRefreshOnMount(shipResource);
  const record = useSnapshot(id, recordResource.data);
  const ship = useSnapshot(visitId ?? shipId, isRefreshed ? shipResource.data : undefined);
  if (!ship || (id && !record)) {
    return (
      <PlaceholderScreen
        tone="green"
        title={getFormTitle(entity, id)}
        resource={ship ? recordResource : shipResource}
      />
    );
  }
  return children({...ship, record});
}
