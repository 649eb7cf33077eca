const {execFileSync} = require('node:child_process');

const {getDefaultConfig} = require('expo/metro-config');

// Gradle and Xcode run the same script for the phones.
execFileSync(process.execPath, ['--import', 'tsx', '../scripts/buildPdfViewer.ts', 'public'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = getDefaultConfig(__dirname);
