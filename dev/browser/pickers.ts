import type {FilePickers, PickResult} from '@infra/device/media';

import {writeCacheFile} from './files';

async function pickFile(attributes: {accept: string; capture?: string}): Promise<PickResult> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, attributes);
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) {
    return {outcome: 'cancelled'};
  }
  return {outcome: 'picked', file: {path: await writeCacheFile(file), name: file.name}};
}

export const pickers: FilePickers = {
  pickFile: mimeTypes => pickFile({accept: mimeTypes.join(',')}),
  pickPhoto: () => pickFile({accept: 'image/*'}),
  takePhoto: () => pickFile({accept: 'image/*', capture: 'environment'}),
};
