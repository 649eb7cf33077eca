import {hash} from 'node:crypto';
import type {CreateDocumentInput, UpdateDocumentInput} from '@keelmark/core';

import type {FileStore, TemporaryFile} from '../files/fileStore';
import {ApiError, createFieldError} from '../http/apiError';
import type {RecordValues, StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';

function describeText(text: string): RecordValues<'document'> {
  return {
    text,
    mime: 'text/markdown',
    sizeBytes: Buffer.byteLength(text),
    sha256: hash('sha256', text),
  };
}

function describeContent(
  {text, certificateId}: CreateDocumentInput,
  file: TemporaryFile | undefined,
): RecordValues<'document'> {
  if (text !== undefined) {
    if (file) {
      throw createFieldError({text: 'Send a file or text, not both'});
    }
    if (certificateId) {
      throw createFieldError({file: 'The copy of a certificate must be a PDF file'});
    }
    return describeText(text);
  }
  if (!file) {
    throw createFieldError({file: 'Choose a PDF file, or write the text'});
  }
  if (file.type !== 'application/pdf') {
    throw new ApiError('unsupported_type', 'Only PDF files can be added as documents');
  }
  return {fileKey: file.fileKey, mime: file.type, sizeBytes: file.sizeBytes, sha256: file.sha256};
}

export async function createDocument(
  writer: RecordWriter,
  fileStore: FileStore,
  input: CreateDocumentInput & {shipId: string},
  file: TemporaryFile | undefined,
) {
  const document = await writer.insertRecord('document', {
    ...input,
    ...describeContent(input, file),
  });
  if (file) {
    await fileStore.persistFile(file);
  }
  return document;
}

export function updateDocument(
  writer: RecordWriter,
  document: StoredRecord<'document'>,
  {text, ...values}: UpdateDocumentInput,
) {
  if (text === undefined) {
    return writer.updateRecord('document', document, values);
  }
  if (document.fileKey !== null) {
    throw createFieldError({text: 'A PDF document has no text to change'});
  }
  return writer.updateRecord('document', document, {...values, ...describeText(text)});
}
