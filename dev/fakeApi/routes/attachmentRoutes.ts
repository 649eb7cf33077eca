import {randomUUID} from 'node:crypto';
import {json} from 'node:stream/consumers';
import {
  ATTACHMENT_ROLES,
  attachmentSchema,
  COMPANY_ROLES,
  createAttachmentSchema,
  detectFileType,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  updateAttachmentSchema,
} from '@keelmark/core';

import {getRow, listReadableAttachments, listReadableShips} from '../access';
import {describeContent} from '../content';
import {compareDescending, sortRows} from '../lists';
import {readMultipart} from '../multipart';
import {defineRoute, RouteError, type Reply, type SignedInRequest} from '../route';

function getAttachment(request: SignedInRequest) {
  return getRow(listReadableAttachments(request), request.id);
}

function listShipAttachments(request: SignedInRequest) {
  const ship = getRow(listReadableShips(request), request.id);
  return listReadableAttachments(request)
    .filter(({shipId}) => shipId === ship.id)
    .map(row => attachmentSchema.parse(row));
}

function validateFile(file: Buffer | undefined) {
  if (!file?.length) {
    throw new RouteError('invalid', 'file: Choose a file', {file: 'Choose a file'});
  }
  if (file.length > MAX_ATTACHMENT_BYTES) {
    throw new RouteError('too_large', 'File exceeds 20 MB');
  }
  const mime = detectFileType(file);
  if (mime === null || mime === 'image/heic') {
    throw new RouteError('unsupported_type', 'Only PDF, JPEG and PNG files can be attached');
  }
  return {...describeContent(file), mime};
}

async function createAttachment(request: SignedInRequest): Promise<Reply> {
  const {tables, caller, id: shipId} = request;
  const upload = await readMultipart(request.message);
  const existing = listShipAttachments(request);
  const {
    id = randomUUID(),
    title,
    category = 'general',
    note = null,
  } = createAttachmentSchema.parse(upload.fields);
  const repeated = existing.find(row => row.id === id);
  if (repeated) {
    return {body: repeated};
  }
  const file = validateFile(upload.file);
  if (existing.length >= MAX_ATTACHMENT_COUNT) {
    throw new RouteError(
      'quota_exceeded',
      `Your company has ${MAX_ATTACHMENT_COUNT} attachments on this ship. Delete one to add another`,
    );
  }

  const now = new Date().toISOString();
  const attachment = attachmentSchema.parse({
    ...file,
    id,
    version: 1,
    shipId,
    title,
    category,
    note,
    companyId: caller.companyId,
    companyName: caller.companyName,
    uploadedBy: caller.id,
    createdAt: now,
    updatedAt: now,
  });
  tables.attachments.push({...attachment, content: file.content});
  return {status: 201, body: attachment};
}

export const ATTACHMENT_ROUTES = [
  defineRoute('GET /ships/:id/attachments', ATTACHMENT_ROLES, request => {
    const items = sortRows(
      listShipAttachments(request),
      compareDescending(row => row.createdAt),
    );
    return {body: {items, nextCursor: null}};
  }),

  defineRoute('POST /ships/:id/attachments', COMPANY_ROLES, createAttachment),

  defineRoute('GET /attachments/:id/file', ATTACHMENT_ROLES, request => ({
    file: getAttachment(request),
  })),

  defineRoute('PATCH /attachments/:id', ATTACHMENT_ROLES, async request => {
    const {version, ...values} = updateAttachmentSchema.parse(await json(request.message));
    const attachment = getAttachment(request);
    if (version !== undefined && version !== attachment.version) {
      throw new RouteError('stale_version', 'Someone else has changed this record');
    }
    Object.assign(attachment, values, {
      version: attachment.version + 1,
      updatedAt: new Date().toISOString(),
    });
    return {body: attachmentSchema.parse(attachment)};
  }),

  defineRoute('DELETE /attachments/:id', ATTACHMENT_ROLES, request => {
    const attachment = getAttachment(request);
    request.tables.attachments = request.tables.attachments.filter(row => row !== attachment);
    return {status: 204};
  }),
];
