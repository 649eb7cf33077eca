import {useCallback, useRef} from 'react';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {WebView} from 'react-native-webview';

import type {PdfViewProps} from '@infra/device/views';

import type {HostMessage} from '../assets/pdfViewer/protocol';
import {usePdfViewerHost} from '../assets/pdfViewer/usePdfViewerHost';
import {files, readBase64Range} from './files';
import {convertPathToUri} from './fileUri';
import {restrictNavigation} from './restrictNavigation';

const PAGE_NAME = 'pdf-viewer.html';

function getPageUri(): string {
  const directory = Platform.OS === 'ios' ? BlobUtil.fs.dirs.MainBundleDir : '/android_asset';
  return convertPathToUri(`${directory}/${PAGE_NAME}`);
}

function PdfWebView(props: PdfViewProps) {
  const webViewRef = useRef<WebView>(null);
  const sendMessage = useCallback((message: HostMessage) => {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }, []);
  const handleMessage = usePdfViewerHost(props, {...files, readBase64Range}, sendMessage);
  const reportFailure = () => props.onFailure('render_failed');

  return (
    <WebView
      {...restrictNavigation(url => url.startsWith('file://') && url.endsWith(PAGE_NAME))}
      ref={webViewRef}
      source={{uri: getPageUri()}}
      style={{backgroundColor: props.backgroundColor}}
      accessibilityLabel={props.accessibilityLabel}
      // The system font scale would misalign the text layer with the drawn page.
      textZoom={100}
      setBuiltInZoomControls={false}
      bounces={false}
      onMessage={event => handleMessage(event.nativeEvent.data)}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
    />
  );
}

export function PdfView(props: PdfViewProps) {
  return <PdfWebView key={`${props.path}:${props.password ?? ''}`} {...props} />;
}
