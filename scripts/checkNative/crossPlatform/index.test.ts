import { KOTLIN_DIRECTORY, MANIFEST_PATH } from '../android/androidPaths';
import { ProjectCopy } from '../projectCopy.testSupport';
import { findAutolinkingProblems } from './autolinking';
import { findIdentifierProblems } from './identifiers';
import { findSnapshotFieldProblems } from './snapshotFields';
import { findTurboModuleProblems } from './turboModules';

const PACKAGE_DIRECTORY = `${KOTLIN_DIRECTORY}/app/wantwait`;
const WIDGET_SPEC_PATH = 'src/services/device/specs/NativeWantwaitWidget.ts';
const SNAPSHOT_TYPES_PATH = 'src/domain/widget/widgetSnapshot.ts';

let project: ProjectCopy;

beforeEach(() => {
  project = new ProjectCopy();
});

afterEach(() => project.removeDirectory());

describe('findAutolinkingProblems', () => {
  test('reports a native dependency that one platform does not link', () => {
    const config = { dependencies: { 'react-native-svg': { platforms: { android: null } } } };
    project.writeFile('react-native.config.js', `module.exports = ${JSON.stringify(config)};`);

    expect(findAutolinkingProblems(project.root)).toEqual([
      'react-native-svg is not autolinked on android',
    ]);
  });
});

describe('findTurboModuleProblems', () => {
  test('reports a spec that codegen rejects', () => {
    project.replaceInFile(WIDGET_SPEC_PATH, 'snapshotJson: string', 'snapshotJson: Date');

    expect(findTurboModuleProblems(project.root)).toEqual([
      expect.stringContaining('codegen exited with status 1'),
    ]);
  });

  test('reports a changed method signature for both platforms', () => {
    project.replaceInFile(WIDGET_SPEC_PATH, 'snapshotJson: string', 'snapshotJson: number');

    expect(findTurboModuleProblems(project.root)).toEqual([
      'WantwaitWidget: Kotlin does not implement writeSnapshot(Double, Promise)',
      expect.stringContaining('does not implement (void)writeSnapshot:(double) resolve:'),
    ]);
  });

  test('reports an unregistered module for both platforms', () => {
    project.replaceInFile(
      `${PACKAGE_DIRECTORY}/bridge/WantwaitPackage.kt`,
      /.*::WantwaitWidgetModule,/,
      '',
    );
    project.replaceInFile('package.json', '"WantwaitWidget":', '"OtherWidget":');

    expect(findTurboModuleProblems(project.root)).toEqual([
      'WantwaitWidget: Kotlin class WantwaitWidgetModule is not registered in the ReactPackage',
      'WantwaitWidget: not registered in codegenConfig.ios.modulesProvider',
    ]);
  });
});

describe('findSnapshotFieldProblems', () => {
  test('reports a field that only TypeScript declares', () => {
    project.replaceInFile(SNAPSHOT_TYPES_PATH, 'interface WidgetHold {', '$&\n  price: number;');

    expect(findSnapshotFieldProblems(project.root)).toEqual([
      'Kotlin WidgetHold: missing "price: number"',
      'Swift WidgetHold: missing "price: number"',
    ]);
  });

  test('reports a field whose nullability differs', () => {
    project.replaceInFile(`${PACKAGE_DIRECTORY}/widget/WidgetSnapshot.kt`, 'Long?', 'Long');

    expect(findSnapshotFieldProblems(project.root)).toEqual([
      'Kotlin WidgetSnapshot: missing "nextEndsAt: number | null"',
      'Kotlin WidgetSnapshot: unexpected "nextEndsAt: number"',
    ]);
  });

  test('reports a TypeScript type that it cannot find', () => {
    project.replaceInFile(SNAPSHOT_TYPES_PATH, 'interface WidgetHold', 'interface Renamed');

    expect(findSnapshotFieldProblems(project.root)).toContain(
      'Kotlin WidgetHold: found no expected value to compare with',
    );
  });
});

describe('findIdentifierProblems', () => {
  test.each([
    ['URL scheme in AndroidManifest.xml', MANIFEST_PATH, /(?<=scheme=")\w+/],
    ['Product id in Wantwait.storekit', 'ios/Wantwait.storekit', 'wantwait_plus_yearly'],
    [
      'Version in project.pbxproj',
      'ios/Wantwait.xcodeproj/project.pbxproj',
      /(?<=MARKETING_VERSION = )[\d.]+/,
    ],
    ['Root component name in Kotlin', `${PACKAGE_DIRECTORY}/MainActivity.kt`, /(?<=")Wantwait/],
  ])('reports a different %s', (subject, filePath, pattern) => {
    project.replaceInFile(filePath, pattern, 'other');

    expect(findIdentifierProblems(project.root)).toContain(`${subject}: unexpected "other"`);
  });
});
