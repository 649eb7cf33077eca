import type {SharedFile, Sharing} from '@infra/device/media';

import {createObjectUrl, readFile} from './files';

async function saveAsDownload({path, mime}: SharedFile) {
  const file = await readFile(path);
  const link = document.createElement('a');
  link.href = await createObjectUrl(file, mime);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing: Sharing = {
  shareFile: saveAsDownload,

  async openInSystemViewer(file) {
    await saveAsDownload(file);
    return true;
  },
};
