import type {WebViewProps} from 'react-native-webview';

/** Returns the `WebView` props that block every navigation to a URL that is not allowed. */
export function restrictNavigation(isUrlAllowed: (url: string) => boolean): WebViewProps {
  return {
    // A URL outside the whitelist opens in the system browser without reaching the guard.
    originWhitelist: ['*'],
    onShouldStartLoadWithRequest: ({url}) => isUrlAllowed(url),
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
  };
}
