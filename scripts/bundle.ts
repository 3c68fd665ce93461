import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findBundleErrors, formatMegabytes } from './findBundleErrors';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function resolveHermesc(): string {
  return require.resolve(`hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`, {
    paths: [REACT_NATIVE_DIRECTORY],
  });
}

/** Runs the steps of a release build in Xcode or Gradle: Metro, hermesc, source map composition. */
function buildBundle(platform: string): { bytecodePath: string; sourceMapPath: string } {
  const getOutputPath = (extension: string): string =>
    path.join(OUTPUT_DIRECTORY, `${platform}.${extension}`);

  runCommand(process.execPath, [
    ...[path.join(REACT_NATIVE_DIRECTORY, 'cli.js'), 'bundle'],
    ...['--entry-file', 'index.js', '--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', getOutputPath('js'), '--sourcemap-output', getOutputPath('js.map')],
  ]);
  runCommand(resolveHermesc(), [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', getOutputPath('hbc'), getOutputPath('js')],
  ]);
  runCommand(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, 'scripts/compose-source-maps.js'),
    ...[getOutputPath('js.map'), getOutputPath('hbc.map'), '-o', getOutputPath('map')],
  ]);
  // Metro's own map also lists JSON modules, which the composed map omits.
  return { bytecodePath: getOutputPath('hbc'), sourceMapPath: getOutputPath('js.map') };
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { bytecodePath, sourceMapPath } of PLATFORMS.map(buildBundle)) {
  const bundleName = path.relative(PROJECT_DIRECTORY, bytecodePath);
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  const sourcePaths = readSourcePaths(sourceMapPath);
  console.log(`${bundleName}: ${formatMegabytes(bytecodeBytes)}, ${sourcePaths.length} modules`);
  for (const error of findBundleErrors({ bytecodeBytes, sourcePaths })) {
    console.error(`${bundleName}: ${error}`);
    process.exitCode = 1;
  }
}
