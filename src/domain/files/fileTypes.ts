import {detectFileType, FILE_HEADER_BYTES, type DetectedFileType} from '@keelmark/core';

import type {FileSystem} from '@infra/device/files';

export async function readFileType(
  files: FileSystem,
  path: string,
): Promise<DetectedFileType | null> {
  return detectFileType(await files.readHeader(path, FILE_HEADER_BYTES));
}
