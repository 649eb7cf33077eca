const {execFileSync} = require('node:child_process');
const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

// Gradle and Xcode run the same script for the phones.
execFileSync(process.execPath, ['--import', 'tsx', '../scripts/buildPdfViewer.ts', 'public'], {
  cwd: __dirname,
  stdio: 'inherit',
});

// Expo watches only the workspaces by default, and the app's source is at the repository root.
module.exports = {...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)]};
