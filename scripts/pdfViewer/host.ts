import type {HostMessage, PageMessage} from '../../src/assets/pdfViewer/protocol';

declare const ReactNativeWebView: {postMessage(json: string): void};

export function sendToHost(message: PageMessage) {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToHost(listener: (message: HostMessage) => void) {
  // Android dispatches on `document` and iOS on `window`; the capture phase receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => listener(JSON.parse(event.data) as HostMessage),
    {capture: true},
  );
}
