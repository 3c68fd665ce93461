import { findBundleErrors } from './findBundleErrors';

const LIMIT_BYTES = 5 * 1024 * 1024;

test('accepts app and library sources at the size limit', () => {
  const sourcePaths = [
    'index.js',
    'src/services/device/createClock.ts',
    'node_modules/react-native-webview/src/index.ts',
    'node_modules/library/dev/index.js',
  ];

  expect(findBundleErrors({ bytecodeBytes: LIMIT_BYTES, sourcePaths })).toEqual([]);
});

test('reports bytecode one byte over the size limit', () => {
  expect(findBundleErrors({ bytecodeBytes: LIMIT_BYTES + 1, sourcePaths: [] })).toEqual([
    'bytecode must be at most 5242880 bytes, received 5242881',
  ]);
});

test.each(['dev/index.tsx', 'test/setup.ts', 'node_modules/react-native-web/dist/index.js'])(
  'reports the development source %s',
  sourcePath => {
    expect(findBundleErrors({ bytecodeBytes: 1, sourcePaths: [sourcePath] })).toEqual([
      `a release bundle must not contain ${sourcePath}`,
    ]);
  },
);
