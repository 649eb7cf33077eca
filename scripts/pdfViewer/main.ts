// pdf_viewer.mjs reads the global that pdf.mjs defines, so pdf.mjs must be imported first.
import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {EventBus, PDFViewer} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import {sendToHost, subscribeToHost} from './host';
import {HostRangeTransport} from './HostRangeTransport';
import {EmbeddedDataFactory, readResource} from './resources';

const RANGE_CHUNK_BYTES = 128 * 1024;
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;
const PINCH_REDRAW_DELAY_MS = 300;

/** pdf.js declares the callback options of `TouchManager` as `null`. */
const PinchManager = TouchManager as unknown as new (options: {
  container: HTMLElement;
  signal: AbortSignal;
  onPinching: (origin: number[], previousDistance: number, distance: number) => void;
}) => TouchManager;

const container = document.body.appendChild(document.createElement('div'));
container.className = 'container';
container.tabIndex = 0;
container.appendChild(document.createElement('div')).className = 'pdfViewer';

const eventBus = new EventBus();
const viewer = new PDFViewer({
  container,
  eventBus,
  removePageBorders: true,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  // Draws stamps, signatures and form values without making them editable.
  annotationMode: AnnotationMode.ENABLE,
  enableAutoLinking: false,
});
let zoom = 1;
let reportedPageNumber = 0;

function applyZoom() {
  if (viewer.pagesCount > 0) {
    viewer.currentScaleValue = 'page-width';
    viewer.currentScale *= zoom;
  }
}

function reportPosition() {
  if (viewer.currentPageNumber !== reportedPageNumber) {
    reportedPageNumber = viewer.currentPageNumber;
    sendToHost({type: 'pageChange', pageNumber: reportedPageNumber, pageCount: viewer.pagesCount});
  }
}

function reportRenderFailure() {
  sendToHost({type: 'failure', failure: 'render_failed'});
}

async function openDocument(byteCount: number, password: string | undefined) {
  const workerSource = new Blob([readResource('pdf.worker.js')], {type: 'text/javascript'});
  const worker = new Worker(URL.createObjectURL(workerSource));
  worker.addEventListener('error', reportRenderFailure);
  GlobalWorkerOptions.workerPort = worker;

  const loadingTask = getDocument({
    range: new HostRangeTransport(byteCount),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    BinaryDataFactory: EmbeddedDataFactory,
    password,
  });
  loadingTask.onPassword = (_submitPassword: unknown, reason: number) => {
    const isIncorrect = reason === PasswordResponses.INCORRECT_PASSWORD;
    sendToHost({
      type: 'failure',
      failure: isIncorrect ? 'password_incorrect' : 'password_required',
    });
  };
  viewer.setDocument(await loadingTask.promise);
}

eventBus.on('pagesinit', () => {
  applyZoom();
  reportPosition();
});
// Rescaling passes through intermediate page numbers within one frame.
eventBus.on('pagechanging', () => requestAnimationFrame(reportPosition));
eventBus.on('pagerendered', ({error}: {error: unknown}) => {
  if (error) {
    reportRenderFailure();
  }
});
window.addEventListener('resize', applyZoom);

new PinchManager({
  container,
  signal: new AbortController().signal,
  onPinching: (origin, previousDistance, distance) =>
    viewer.updateScale({
      origin,
      scaleFactor: distance / previousDistance,
      drawingDelay: PINCH_REDRAW_DELAY_MS,
    }),
});

subscribeToHost(message => {
  if (message.type === 'configure') {
    document.body.style.backgroundColor = message.backgroundColor;
    zoom = message.zoom;
    applyZoom();
  } else if (message.type === 'open') {
    openDocument(message.byteCount, message.password).catch(reportRenderFailure);
  }
});
sendToHost({type: 'ready'});
