import {type ComponentType, useCallback, useEffect, useEffectEvent, useRef} from 'react';

import type {PdfViewProps} from '@infra/device/views';

import type {HostMessage} from '../../src/assets/pdfViewer/protocol';
import {usePdfViewerHost} from '../../src/assets/pdfViewer/usePdfViewerHost';
import {files, readBase64Range} from './files';
import {FRAME_STYLE} from './frameStyle';

/** Defines the global that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = {postMessage: json => parent.postMessage(json)};</script>';

function PdfFrame({pageUrl, ...props}: PdfViewProps & {pageUrl: string}) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const sendMessage = useCallback((message: HostMessage) => {
    frameRef.current?.contentWindow?.postMessage(JSON.stringify(message));
  }, []);
  const handleMessage = useEffectEvent(
    usePdfViewerHost(props, {...files, readBase64Range}, sendMessage),
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        handleMessage(event.data);
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, []);

  return (
    <iframe ref={frameRef} title={props.accessibilityLabel} src={pageUrl} style={FRAME_STYLE} />
  );
}

/** Keeps the viewer page in memory so that, as on a phone, it opens without a connection. */
export async function loadPdfView(): Promise<ComponentType<PdfViewProps>> {
  const response = await fetch('/pdf-viewer.html');
  const html = (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
  const pageUrl = URL.createObjectURL(new Blob([html], {type: 'text/html'}));

  return function PdfView(props) {
    return <PdfFrame key={`${props.path}:${props.password ?? ''}`} pageUrl={pageUrl} {...props} />;
  };
}
