/**
 * Usage: tsx scripts/buildPdfViewer.ts <outputDirectory>
 *
 * Writes pdf-viewer.html: the page in scripts/pdfViewer with pdf.js, its worker, CMaps, fonts and
 * image decoders inlined, so that the web view needs neither network nor file access.
 */
import {createHash} from 'node:crypto';
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {buildSync} from 'esbuild';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const PAGE_DIRECTORY = path.join(__dirname, 'pdfViewer');
const RESOURCE_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];

function bundleEntry(entryPath: string): string {
  const {outputFiles} = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    loader: {'.svg': 'empty', '.gif': 'dataurl'},
    // pdf.js reads `import.meta.url` only to locate files that this page embeds.
    logOverride: {'empty-import-meta': 'silent'},
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

function listResourcePaths(namePattern: RegExp): string[] {
  return RESOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PDFJS_DIRECTORY, directory))
      .filter(name => namePattern.test(name))
      .map(name => path.join(PDFJS_DIRECTORY, directory, name)),
  );
}

function renderResource(name: string, content: Buffer): string {
  return `<script type="text/plain" id="${name}">${content.toString('base64')}</script>`;
}

function renderPage(): string {
  const script = bundleEntry(path.join(PAGE_DIRECTORY, 'main.ts'));
  const worker = bundleEntry(path.join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs'));
  const resources = listResourcePaths(/\.(bcmap|pfb|ttf|wasm)$/).map(resourcePath =>
    renderResource(path.basename(resourcePath), readFileSync(resourcePath)),
  );
  const licences = [path.join(PDFJS_DIRECTORY, 'LICENSE'), ...listResourcePaths(/^LICENSE/)].map(
    licencePath => readFileSync(licencePath, 'utf8'),
  );
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data:',
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>${bundleEntry(path.join(PAGE_DIRECTORY, 'main.css'))}</style>
</head>
<body>
${renderResource('pdf.worker.js', Buffer.from(worker))}
${resources.join('\n')}
<script type="text/plain" id="licences">${licences.join('\n')}</script>
<script>${script}</script>
</body>
</html>
`;
}

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  throw new Error('Missing argument: outputDirectory');
}
mkdirSync(outputDirectory, {recursive: true});
writeFileSync(path.join(outputDirectory, 'pdf-viewer.html'), renderPage());
