import {useMemo} from 'react';

import {useDevice} from '@infra/device/deviceContext';
import {useTheme} from '@theme/theme';

import {renderMarkdownHtml} from './markdownHtml';

export function MarkdownView({
  source,
  label,
  zoom = 1,
}: {
  source: string;
  label: string;
  zoom?: number;
}) {
  const {HtmlView} = useDevice().views;
  const theme = useTheme();
  const html = useMemo(() => renderMarkdownHtml(source, theme, zoom), [source, theme, zoom]);
  return <HtmlView html={html} accessibilityLabel={label} />;
}
