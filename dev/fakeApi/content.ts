import {hash} from 'node:crypto';

/** The fields of a document or attachment row that derive from its bytes. */
export function describeContent(content: Buffer) {
  return {content, sizeBytes: content.length, sha256: hash('sha256', content)};
}
