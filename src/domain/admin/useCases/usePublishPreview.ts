import {publishPreviewSchema} from '@keelmark/core';

import {useLiveResource} from '@infra/useLiveResource';

import {getRecordPath} from '../adminApi';

export function usePublishPreview(visitId: string) {
  return useLiveResource(`${getRecordPath('visit', visitId)}/preview`, publishPreviewSchema);
}
