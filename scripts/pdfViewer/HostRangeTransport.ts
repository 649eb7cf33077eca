import {PDFDataRangeTransport} from 'pdfjs-dist/legacy/build/pdf.mjs';

import {sendToHost, subscribeToHost} from './host';
import {decodeBase64} from './resources';

const MAX_MESSAGE_BYTES = 1024 * 1024;

/**
 * Reads byte ranges from the host. pdf.js can request a whole file at once, for example to repair
 * its cross-reference table, so ranges are read in bounded parts, one at a time.
 */
export class HostRangeTransport extends PDFDataRangeTransport {
  private readonly resolvers = new Map<number, (base64: string) => void>();
  private nextRequestId = 0;
  private queue = Promise.resolve();

  constructor(byteCount: number) {
    super(byteCount, null);
    subscribeToHost(message => {
      if (message.type === 'range') {
        this.resolvers.get(message.requestId)?.(message.base64);
        this.resolvers.delete(message.requestId);
      }
    });
  }

  override requestDataRange(begin: number, end: number) {
    this.queue = this.queue.then(async () => {
      const bytes = new Uint8Array(end - begin);
      for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
        const base64 = await this.requestPart(offset, Math.min(offset + MAX_MESSAGE_BYTES, end));
        bytes.set(decodeBase64(base64), offset - begin);
      }
      this.onDataRange(begin, bytes);
    });
  }

  private requestPart(begin: number, end: number): Promise<string> {
    const requestId = this.nextRequestId++;
    return new Promise(resolve => {
      this.resolvers.set(requestId, resolve);
      sendToHost({type: 'rangeRequest', requestId, begin, end});
    });
  }
}
