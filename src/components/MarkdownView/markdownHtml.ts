import MarkdownIt from 'markdown-it';

import {FONTS, LAYOUT, type Theme} from '@theme/theme';

// Raw HTML is escaped, and links and images stay plain text, so a report loads nothing remote.
const markdown = new MarkdownIt({html: false, breaks: true}).disable([
  'link',
  'image',
  'autolink',
  'reference',
]);

/** Renders `source` as a complete HTML document in the theme's colours. */
export function renderMarkdownHtml(source: string, {colors}: Theme, textScale: number): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
  body {
    max-width: ${LAYOUT.contentWidth}px; margin: 0 auto; padding: 8px 20px 32px;
    font: ${15 * textScale}px/1.55 "${FONTS.regular}", system-ui, sans-serif;
    color: ${colors.textMain}; background: ${colors.card}; overflow-wrap: break-word;
  }
  h1 { font-size: 1.45em; line-height: 1.3; }
  h2, h3 { font-size: 1.15em; margin-top: 1.5em; color: ${colors.blue}; }
  ul, ol { padding-left: 1.4em; }
  table, pre { display: block; overflow-x: auto; border-collapse: collapse; }
  th, td { padding: 6px 10px; border: 1px solid ${colors.hairline}; text-align: left; }
  th { background: ${colors.greyTint}; }
  blockquote { margin-left: 0; padding-left: 12px; border-left: 3px solid ${colors.blue}; }
</style>
${markdown.render(source)}`;
}
