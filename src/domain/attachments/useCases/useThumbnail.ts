import type {Attachment} from '@keelmark/core';
import {useQuery} from '@tanstack/react-query';

import {useAccount} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';

import {loadThumbnail} from '../../files/thumbnails';

/** The local URI of an image's thumbnail; undefined for a PDF, or until it has loaded. */
export function useThumbnail(attachment: Attachment): string | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.thumbnail(attachment.id),
    queryFn: () => loadThumbnail(account, attachment),
    enabled: attachment.mime !== 'application/pdf',
    // The file may have been cleared since, and checking for it needs no request.
    staleTime: 0,
  }).data;
}
