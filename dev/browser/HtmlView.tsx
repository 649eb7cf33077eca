import type {HtmlViewProps} from '@infra/device/views';

import {FRAME_STYLE} from './frameStyle';

export function HtmlView({html, accessibilityLabel}: HtmlViewProps) {
  // Links target a new window, which the sandbox blocks.
  const source = `${html}<base target="_blank">`;
  // New content gets a new frame, because a frame that is still loading can miss the change.
  return (
    <iframe
      key={source}
      title={accessibilityLabel}
      sandbox=""
      srcDoc={source}
      style={FRAME_STYLE}
    />
  );
}
