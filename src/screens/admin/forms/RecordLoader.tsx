import type {ShipStatus, Visit} from '@keelmark/core';
import type {ReactNode} from 'react';

import {PlaceholderScreen} from '@components/Resource/PlaceholderScreen';
import type {EditableEntity, EditableRecords} from '@domain/admin/adminApi';
import {useRecord} from '@domain/admin/useCases/useRecord';
import {useShipList, useShipStatus} from '@domain/ship/useCases/useShipSection';
import {combineResources} from '@infra/resourceState';
import {findById} from '@utils/lists';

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

/** Renders a form once the record that it edits has been read from the server. */
export function RecordLoader<Entity extends EditableEntity>({
  entity,
  id,
  children,
}: LoaderProps<Entity, RecordFormProps<Entity>>) {
  const resource = useRecord(entity, id);
  if (id && !resource.data) {
    return <PlaceholderScreen tone="green" title={getFormTitle(entity, id)} resource={resource} />;
  }
  return children({record: resource.data});
}

/** Like `RecordLoader`, and reads the ship's records alongside, for choices and proposals. */
export function ShipRecordLoader<Entity extends EditableEntity>(
  props: LoaderProps<Entity, ShipFormProps<Entity>> & {shipId: string; visitId?: string},
) {
  const {entity, id, shipId, visitId, children} = props;
  const record = useRecord(entity, id);
  const ship = combineResources(useShipStatus(shipId), useShipList(shipId, 'surveys'));
  if (!ship.data || (id && !record.data)) {
    return (
      <PlaceholderScreen
        tone="green"
        title={getFormTitle(entity, id)}
        resource={ship.data ? record : ship}
      />
    );
  }
  const [status, visits] = ship.data;
  return children({record: record.data, status, visit: findById(visits, visitId)});
}

/** How a certificate or recommendation stands to publishing, whether it is stored or new. */
export function getPublishingState({
  record,
  visit,
}: ShipFormProps<'certificate' | 'recommendation'>) {
  const isDraft = record?.draft ?? visit?.published === false;
  return {isDraft, canDelete: isDraft || record?.visitId === null};
}
