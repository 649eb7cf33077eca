import type {NotNull} from 'kysely';

import type {Database} from '../database/connection';

export interface FileReference {
  entity: string;
  id: string;
  fileKey: string;
  sha256: string;
}

function selectFileReferences(database: Database) {
  const documents = database
    .selectFrom('documents')
    .select(eb => [eb.val('document').as('entity'), 'id', 'fileKey', 'sha256'])
    .where('fileKey', 'is not', null)
    .$narrowType<{fileKey: NotNull}>();
  const attachments = database
    .selectFrom('attachments')
    .select(eb => [eb.val('attachment').as('entity'), 'id', 'fileKey', 'sha256']);
  return database.selectFrom(documents.unionAll(attachments).as('reference')).selectAll();
}

/** Lists every record that has a stored file. */
export function listFileReferences(database: Database): Promise<FileReference[]> {
  return selectFileReferences(database).orderBy('fileKey').execute();
}

export async function isFileReferenced(database: Database, fileKey: string): Promise<boolean> {
  const references = await selectFileReferences(database).where('fileKey', '=', fileKey).execute();
  return references.length > 0;
}
