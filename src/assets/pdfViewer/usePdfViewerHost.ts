import {useEffect, useEffectEvent, useState} from 'react';

import type {FileSystem} from '@infra/device/files';
import type {PdfViewProps} from '@infra/device/views';

import type {HostMessage, PageMessage} from './protocol';

/** A web view that is too old to run pdf.js never sends `ready`. */
const READY_TIMEOUT_MS = 20_000;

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
  const [isPageReady, setIsPageReady] = useState(false);
  const reportTimeout = useEffectEvent(() => onFailure('render_failed'));

  useEffect(() => {
    if (isPageReady) {
      return;
    }
    const timerId = setTimeout(() => reportTimeout(), READY_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [isPageReady]);

  useEffect(() => {
    if (isPageReady) {
      sendMessage({type: 'configure', zoom, backgroundColor});
    }
  }, [isPageReady, sendMessage, zoom, backgroundColor]);

  async function openDocument() {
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
        setIsPageReady(true);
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
