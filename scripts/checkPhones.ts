/** Runs each step of a release build that needs neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

type Platform = 'android' | 'ios';

const OUTPUT_DIRECTORY = 'build/phones';
const API_URL = 'https://api.keelmark.example';
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {...process.env, EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
}

function queryAutolinking(command: string, platform: Platform): unknown {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [command, '--json', `--platform=${platform}`]),
  );
}

function checkAutolinking(platform: Platform) {
  const {dependencies} = queryAutolinking('react-native-config', platform) as {
    dependencies: object;
  };
  const {modules} = queryAutolinking('resolve', platform) as {modules: {packageName: string}[]};
  const linkedNames = [
    ...Object.keys(dependencies),
    ...modules.map(({packageName}) => packageName),
  ];
  const nativeNames = Object.keys(packageJson.dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android/build.gradle`) ||
      existsSync(`node_modules/${name}/android/build.gradle.kts`),
  );
  const unlinkedNames = nativeNames.filter(name => !linkedNames.includes(name));
  assert.equal(
    unlinkedNames.length,
    0,
    `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
  );
  console.log(`${platform}: ${nativeNames.length} native packages autolinked`);
}

function checkCodegen(platform: Platform) {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runCommand('react-native', ['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
  assert(existsSync(outputPath), `Codegen wrote nothing: outputPath=${outputPath}`);
  console.log(`${platform}: codegen succeeded`);
}

function checkBundle(platform: Platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCommand('expo', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    '--dev',
    'false',
  ]);
  assert(readFileSync(bundlePath, 'utf8').includes(API_URL), `${bundlePath} lacks ${API_URL}`);

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {sources: string[]};
  // Source paths start at the project root; the filter below relies on that.
  assert(sources.includes('/index.js'), `${bundlePath}.map does not list /index.js`);
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  assert.equal(devSources.length, 0, `${bundlePath} contains ${devSources.join(', ')}`);

  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${sources.length} modules compiled by hermesc, none from dev/`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
runCommand('tsx', ['scripts/checkReleaseApiUrl.ts']);
runCommand('tsx', ['scripts/buildPdfViewer.ts', OUTPUT_DIRECTORY]);
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkBundle(platform);
}
