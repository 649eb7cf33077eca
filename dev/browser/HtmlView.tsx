import type {HtmlViewProps} from '@infra/device/views';

import {FRAME_STYLE} from './frameStyle';

export function HtmlView({html, accessibilityLabel}: HtmlViewProps) {
  // Links target a new window, which the sandbox blocks.
  const source = `${html}<base target="_blank">`;
  return <iframe title={accessibilityLabel} sandbox="" srcDoc={source} style={FRAME_STYLE} />;
}
