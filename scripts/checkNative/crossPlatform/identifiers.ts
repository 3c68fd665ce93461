import { KOTLIN_DIRECTORY, MANIFEST_PATH } from '../android/androidPaths';
import { findCaptures } from '../findCaptures';
import { PBXPROJ_PATH } from '../ios/xcodeProject';
import { readPackageJson } from '../packageJson';
import { readProjectFile, readProjectFiles } from '../projectFiles';
import { compareValues } from './compareValues';

const CUSTOM_URL_SCHEME_PATTERN = /["'](?!https?:|file:)(\w+):\/\//g;

/** Gradle reads the version from package.json, and Kotlin receives product ids as arguments. */
export function findIdentifierProblems(projectRoot: string): string[] {
  const findInFile = (filePath: string, pattern: RegExp): string[] =>
    findCaptures(readProjectFile(projectRoot, filePath), pattern);
  const kotlin = readProjectFiles(projectRoot, KOTLIN_DIRECTORY, ['.kt']).join('\n');
  const swift = readProjectFiles(projectRoot, 'ios', ['.swift']).join('\n');

  const comparisons = [
    {
      subject: 'URL scheme',
      expectedValues: findInFile('src/services/device/createLinking.ts', CUSTOM_URL_SCHEME_PATTERN),
      valuesBySource: {
        'AndroidManifest.xml': findInFile(MANIFEST_PATH, /android:scheme="(\w+)"/g),
        'Info.plist': findInFile('ios/Wantwait/Info.plist', /CFBundleURLSchemes.*?<string>(\w+)/gs),
        Kotlin: findCaptures(kotlin, CUSTOM_URL_SCHEME_PATTERN),
        Swift: findCaptures(swift, CUSTOM_URL_SCHEME_PATTERN),
      },
    },
    {
      subject: 'Product id',
      expectedValues: findInFile('src/services/billing.service.ts', /_PLAN_ID = '(.+)'/g),
      valuesBySource: {
        'Wantwait.storekit': findInFile('ios/Wantwait.storekit', /"productID" ?: "(.+)"/g),
      },
    },
    {
      subject: 'Version',
      expectedValues: [readPackageJson(projectRoot).version],
      valuesBySource: {
        'project.pbxproj': findInFile(PBXPROJ_PATH, /MARKETING_VERSION = "?([^";]+)/g),
      },
    },
    {
      subject: 'Root component name',
      expectedValues: findInFile('app.json', /"name": "(\w+)"/g),
      valuesBySource: {
        Kotlin: findCaptures(kotlin, /getMainComponentName\(\).* = "(\w+)"/g),
        Swift: findCaptures(swift, /withModuleName: "(\w+)"/g),
      },
    },
  ];

  return comparisons.flatMap(({ subject, expectedValues, valuesBySource }) =>
    Object.entries(valuesBySource).flatMap(([source, actualValues]) =>
      compareValues(`${subject} in ${source}`, expectedValues, actualValues),
    ),
  );
}
