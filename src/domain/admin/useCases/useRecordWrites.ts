import {visitSchema} from '@keelmark/core';

import {ignoreNotFound} from '@api/requestError';
import {useAccount} from '@infra/account';
import {uploadFile, type TransferControls} from '@infra/transfers';

import type {StagedFile} from '../../files/pickedFiles';
import {
  getRecordPath,
  RECORD_SCHEMAS,
  type EditableEntity,
  type EditableRecords,
} from '../adminApi';

/** The writes of the staff console. Each one refreshes whatever is on screen. */
export function useRecordWrites() {
  const account = useAccount();
  const {api, queryClient} = account;

  async function refreshAfter<Result>(write: Promise<Result>, deletedId?: string): Promise<Result> {
    const result = await write;
    void queryClient.invalidateQueries({
      predicate: ({queryHash}) => !deletedId || !queryHash.includes(deletedId),
    });
    return result;
  }

  return {
    createRecord: <Entity extends EditableEntity>(entity: Entity, path: string, input: object) =>
      refreshAfter(
        api.request<EditableRecords[Entity]>('POST', path, RECORD_SCHEMAS[entity], input),
      ),

    updateRecord: <Entity extends EditableEntity>(entity: Entity, id: string, input: object) =>
      refreshAfter(
        api.request<EditableRecords[Entity]>(
          'PATCH',
          getRecordPath(entity, id),
          RECORD_SCHEMAS[entity],
          input,
        ),
      ),

    deleteRecord: (entity: EditableEntity, id: string) =>
      refreshAfter(api.execute('DELETE', getRecordPath(entity, id)).catch(ignoreNotFound), id),

    fetchRecord: <Entity extends EditableEntity>(entity: Entity, id: string) =>
      api.request<EditableRecords[Entity]>(
        'GET',
        getRecordPath(entity, id),
        RECORD_SCHEMAS[entity],
      ),

    uploadDocument: (
      shipId: string,
      upload: TransferControls & {
        fields: Record<string, string | null | undefined>;
        file: StagedFile | undefined;
      },
    ) =>
      refreshAfter(
        uploadFile(account, {
          ...upload,
          apiPath: `/ships/${shipId}/documents`,
          schema: RECORD_SCHEMAS.document,
        }),
      ),

    resendInvitation: (userId: string) =>
      refreshAfter(api.execute('POST', `/users/${userId}/invitation`)),

    publishVisit: (visitId: string, fingerprint: string) =>
      refreshAfter(api.request('POST', `/surveys/${visitId}/publish`, visitSchema, {fingerprint})),

    unpublishVisit: (visitId: string, reason: string) =>
      refreshAfter(api.request('POST', `/surveys/${visitId}/unpublish`, visitSchema, {reason})),
  };
}
