import {WebView} from 'react-native-webview';

import type {HtmlViewProps} from '@infra/device/views';

import {restrictNavigation} from './restrictNavigation';

export function HtmlView({html, accessibilityLabel}: HtmlViewProps) {
  return (
    <WebView
      {...restrictNavigation(url => url === 'about:blank')}
      source={{html}}
      javaScriptEnabled={false}
      // Without this, a surrounding ScrollView takes every drag on Android.
      nestedScrollEnabled
      accessibilityLabel={accessibilityLabel}
    />
  );
}
