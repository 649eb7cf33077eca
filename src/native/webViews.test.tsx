import {act, fireEvent, render, screen} from '@testing-library/react-native';

import type {PageMessage} from '../assets/pdfViewer/protocol';
import {HtmlView} from './HtmlView';
import {PdfView} from './PdfView';
import {writeTemporaryFile} from './test/blobUtilDouble';
import {setPlatform} from './test/platform';
import {navigateTo, postedMessages} from './test/webViewDouble';

jest.mock('react-native-blob-util', () => require('./test/blobUtilDouble').blobUtilDouble);
jest.mock('expo-crypto', () => require('./test/cryptoDouble').cryptoDouble);
jest.mock('react-native-webview', () => require('./test/webViewDouble').webViewDouble);

const getWebView = () => screen.getByLabelText('Report');

function renderPdf(content = '%PDF-1.7') {
  const props = {
    path: writeTemporaryFile('report.pdf', content),
    zoom: 1,
    backgroundColor: 'white',
    accessibilityLabel: 'Report',
    onPageChange: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<PdfView {...props} />);
  return props;
}

async function emitPageMessage(message: PageMessage) {
  await act(async () =>
    fireEvent(getWebView(), 'message', {nativeEvent: {data: JSON.stringify(message)}}),
  );
}

beforeEach(() => jest.useFakeTimers());

describe('PdfView', () => {
  it.each([
    ['ios', 'file:///Bundle/Keelmark.app/pdf-viewer.html'],
    ['android', 'file:///android_asset/pdf-viewer.html'],
  ] as const)('loads the bundled page on %s', (platform, uri) => {
    setPlatform(platform);
    renderPdf();
    expect(getWebView().props.source).toEqual({uri});
    expect(navigateTo(getWebView().props, uri)).toBe('loaded');
  });

  it('blocks links', () => {
    renderPdf();
    expect(navigateTo(getWebView().props, 'https://example.com/pdf-viewer.html')).toBe('blocked');
  });

  it('answers a range request', async () => {
    renderPdf();
    await emitPageMessage({type: 'rangeRequest', requestId: 7, begin: 1, end: 4});
    expect(postedMessages).toEqual([{type: 'range', requestId: 7, base64: btoa('PDF')}]);
  });

  it('reloads the page to open the document with a new password', async () => {
    const props = renderPdf();
    const firstWebView = getWebView();
    screen.rerender(<PdfView {...props} password="secret" />);
    await emitPageMessage({type: 'ready'});
    expect(firstWebView).not.toBeOnTheScreen();
    expect(postedMessages).toContainEqual({type: 'open', byteCount: 8, password: 'secret'});
  });

  it('forwards a zoom change', async () => {
    const props = renderPdf();
    await emitPageMessage({type: 'ready'});
    screen.rerender(<PdfView {...props} zoom={2} />);
    expect(postedMessages.at(-1)).toMatchObject({type: 'configure', zoom: 2});
  });

  it('reports the visible page', async () => {
    const {onPageChange} = renderPdf();
    await emitPageMessage({type: 'pageChange', pageNumber: 2, pageCount: 9});
    expect(onPageChange).toHaveBeenCalledWith({pageNumber: 2, pageCount: 9});
  });

  it('fails for an empty file', async () => {
    const {onFailure} = renderPdf('');
    await emitPageMessage({type: 'ready'});
    expect(onFailure).toHaveBeenCalledWith('render_failed');
  });

  it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'fails on %s',
    eventName => {
      const {onFailure} = renderPdf();
      fireEvent(getWebView(), eventName);
      expect(onFailure).toHaveBeenCalledWith('render_failed');
    },
  );

  it('fails when the page never becomes ready', () => {
    const {onFailure} = renderPdf();
    jest.runAllTimers();
    expect(onFailure).toHaveBeenCalledWith('render_failed');
  });

  it('does not time out once the page is ready', async () => {
    const {onFailure} = renderPdf();
    await emitPageMessage({type: 'ready'});
    jest.runAllTimers();
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('HtmlView', () => {
  beforeEach(() => {
    render(<HtmlView html="<p>Hull</p>" accessibilityLabel="Report" />);
  });

  it('disables scripts', () => {
    expect(getWebView().props.javaScriptEnabled).toBe(false);
  });

  it.each([
    ['about:blank', 'loaded'],
    ['https://example.com', 'blocked'],
    ['tel:123', 'blocked'],
  ])('navigation to %s is %s', (url, expected) => {
    expect(navigateTo(getWebView().props, url)).toBe(expected);
  });
});
