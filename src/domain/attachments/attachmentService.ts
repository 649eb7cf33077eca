import {
  attachmentSchema,
  type Attachment,
  type CreateAttachmentInput,
  type UpdateAttachmentInput,
} from '@keelmark/core';

import {ignoreNotFound} from '@api/requestError';
import type {Account} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';
import {writeEntry} from '@infra/resourceCache';
import {uploadFile, type TransferControls} from '@infra/transfers';

import {adoptCopy, removeCopy} from '../files/offlineCopies';
import type {StagedFile} from '../files/pickedFiles';
import {readSectionEntry} from '../ship/shipApi';

function refetchAttachments({queryClient}: Account, shipId: string): void {
  void queryClient.invalidateQueries({queryKey: queryKeys.shipSection(shipId, 'attachments')});
}

/** Applies a confirmed change to the stored list, so it shows even if the link drops next. */
function updateStoredList(
  account: Account,
  shipId: string,
  update: (attachments: Attachment[]) => Attachment[],
): void {
  const entry = readSectionEntry(account, shipId, 'attachments');
  if (entry) {
    const body = {items: update(entry.content.body.items), nextCursor: null};
    writeEntry(account, queryKeys.shipSection(shipId, 'attachments'), {
      ...entry,
      content: {body, etag: undefined},
    });
  }
  refetchAttachments(account, shipId);
}

export async function updateAttachment(
  account: Account,
  {id, shipId, version}: Attachment,
  input: UpdateAttachmentInput,
): Promise<void> {
  try {
    const updated = await account.api.request('PATCH', `/attachments/${id}`, attachmentSchema, {
      ...input,
      version,
    });
    updateStoredList(account, shipId, list =>
      list.map(other => (other.id === id ? updated : other)),
    );
  } catch (error) {
    // With the current version loaded, the user can save again.
    refetchAttachments(account, shipId);
    throw error;
  }
}

interface AttachmentUpload extends TransferControls {
  shipId: string;
  /** The same `id` on a retry prevents a duplicate. */
  id: string;
  input: CreateAttachmentInput;
  file: StagedFile;
}

export async function uploadAttachment(
  account: Account,
  {shipId, id, input, file, ...controls}: AttachmentUpload,
): Promise<void> {
  const attachment = await uploadFile(account, {
    ...controls,
    apiPath: `/ships/${shipId}/attachments`,
    fields: {...input, id},
    file,
    schema: attachmentSchema,
  });
  updateStoredList(account, shipId, list => [attachment, ...list.filter(other => other.id !== id)]);

  // An earlier attempt may have arrived although its response did not, and then the server
  // returns that record without the edits made since.
  const {title, category = attachment.category, note = null} = input;
  if (title !== attachment.title || category !== attachment.category || note !== attachment.note) {
    await updateAttachment(account, attachment, {title, category, note});
  }
  await adoptCopy(account, {...attachment, collection: 'attachments'}, file.path);
}

export async function deleteAttachment(account: Account, {id, shipId}: Attachment): Promise<void> {
  await account.api.execute('DELETE', `/attachments/${id}`).catch(ignoreNotFound);
  updateStoredList(account, shipId, list => list.filter(other => other.id !== id));
  await removeCopy(account, id);
}
