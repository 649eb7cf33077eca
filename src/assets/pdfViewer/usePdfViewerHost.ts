import {useEffect} from 'react';

import type {FileSystem} from '@infra/device/files';
import type {PdfViewProps} from '@infra/device/views';

import type {HostMessage, PageMessage} from './protocol';

interface RangeReader extends Pick<FileSystem, 'getFileSize'> {
  readBase64Range(path: string, begin: number, end: number): Promise<string>;
}

/**
 * Implements the host side of the viewer protocol and returns the handler for the page's messages.
 * The page opens one document, so the caller reloads it when `path` or `password` changes.
 */
export function usePdfViewerHost(
  {path, password, zoom, backgroundColor, onPageChange, onFailure}: PdfViewProps,
  reader: RangeReader,
  sendMessage: (message: HostMessage) => void,
): (json: string) => void {
  useEffect(() => {
    sendMessage({type: 'configure', zoom, backgroundColor});
  }, [sendMessage, zoom, backgroundColor]);

  async function openDocument() {
    sendMessage({type: 'configure', zoom, backgroundColor});
    const byteCount = await reader.getFileSize(path);
    if (!byteCount) {
      throw new Error(`File is missing or empty: path=${path}`);
    }
    sendMessage({type: 'open', byteCount, password});
  }

  async function handleMessage(json: string) {
    const message = JSON.parse(json) as PageMessage;
    switch (message.type) {
      case 'ready':
        await openDocument();
        break;
      case 'rangeRequest': {
        const base64 = await reader.readBase64Range(path, message.begin, message.end);
        sendMessage({type: 'range', requestId: message.requestId, base64});
        break;
      }
      case 'pageChange':
        onPageChange({pageNumber: message.pageNumber, pageCount: message.pageCount});
        break;
      case 'failure':
        onFailure(message.failure);
        break;
    }
  }

  return json => {
    handleMessage(json).catch(() => onFailure('render_failed'));
  };
}
