import type {PdfFailure} from '@infra/device/views';

/** JSON messages from a `PdfView` to the viewer page, whose source is in scripts/pdfViewer. */
export type HostMessage =
  | {type: 'configure'; zoom: number; backgroundColor: string}
  | {type: 'open'; byteCount: number; password?: string}
  | {type: 'range'; requestId: number; base64: string};

/** JSON messages from the viewer page to its `PdfView`. `end` is exclusive. */
export type PageMessage =
  | {type: 'ready'}
  | {type: 'rangeRequest'; requestId: number; begin: number; end: number}
  | {type: 'pageChange'; pageNumber: number; pageCount: number}
  | {type: 'failure'; failure: PdfFailure};
