import { iosChecks } from '.';
import { ProjectCopy } from '../projectCopy.testSupport';
import { findAppGroupProblems } from './appGroup';
import { findAssetProblems } from './assetCatalogs';
import { findEmbeddingProblems } from './extensionEmbedding';
import { findFontProblems } from './fonts';
import { findProjectReferenceProblems } from './projectReferences';
import { findPropertyListProblems } from './propertyLists';
import { findSwiftSyntaxProblems } from './swiftSyntax';
import { findTargetMembershipProblems } from './targetMembership';
import { findUsageDescriptionProblems } from './usageDescriptions';
import { PBXPROJ_PATH } from './xcodeProject';

let project: ProjectCopy;

beforeEach(() => {
  project = new ProjectCopy();
});

afterEach(() => project.removeDirectory());

test('finds no problem in the committed project', () => {
  expect(iosChecks.flatMap(check => check.findProblems(project.root))).toEqual([]);
});

describe('findSwiftSyntaxProblems', () => {
  test.each([
    ['an unexpected token', 'let count = = 1'],
    ['a missing token', 'func getCount( {}'],
  ])('reports %s with its line', (_, source) => {
    project.writeFile('ios/Shared/Invalid.swift', `import Foundation\n${source}\n`);

    expect(findSwiftSyntaxProblems(project.root)).toEqual([
      'ios/Shared/Invalid.swift:2: invalid Swift syntax',
    ]);
  });

  test('skips installed pods', () => {
    project.writeFile('ios/Pods/Invalid.swift', 'let count = = 1');

    expect(findSwiftSyntaxProblems(project.root)).toEqual([]);
  });
});

describe('findPropertyListProblems', () => {
  test.each([
    ['malformed XML', '</array>'],
    ['a value without a key', /<key>.*<\/key>/],
  ])('reports %s', (_, removedText) => {
    project.replaceInFile('ios/Wantwait/Wantwait.entitlements', removedText, '');

    expect(findPropertyListProblems(project.root)).toEqual([
      expect.stringContaining('ios/Wantwait/Wantwait.entitlements:'),
    ]);
  });
});

describe('findProjectReferenceProblems', () => {
  test('reports invalid project syntax', () => {
    project.replaceInFile(PBXPROJ_PATH, 'objects = {', 'objects = (');

    expect(findProjectReferenceProblems(project.root)).toEqual([
      expect.stringContaining(`${PBXPROJ_PATH}: Error`),
    ]);
  });

  test('reports a dangling object id', () => {
    const danglingId = 'F'.repeat(24);
    project.replaceInFile(PBXPROJ_PATH, /fileRef = \w+/, `fileRef = ${danglingId}`);

    expect(findProjectReferenceProblems(project.root)).toEqual([
      `${PBXPROJ_PATH}: object ${danglingId} is not defined`,
    ]);
  });

  test('reports a referenced file that does not exist', () => {
    project.removeFile('assets/fonts/Inter-Bold.ttf');

    expect(findProjectReferenceProblems(project.root)).toEqual([
      'assets/fonts/Inter-Bold.ttf is referenced by the Xcode project but does not exist',
    ]);
  });

  test('reports a build setting that names a missing file', () => {
    project.replaceInFile(PBXPROJ_PATH, 'WantwaitShare/Info.plist', 'Share/Info.plist');

    expect(findProjectReferenceProblems(project.root)).toEqual([
      'ios/Share/Info.plist is referenced by the Xcode project but does not exist',
    ]);
  });
});

describe('findTargetMembershipProblems', () => {
  test.each([
    ['ios/WantwaitWidget/Views/Added.swift', 'is not in target WantwaitWidget'],
    ['ios/Wantwait/Added.storyboard', 'is not in target Wantwait'],
    ['ios/Shared/Added.swift', 'is in no target'],
  ])('reports that %s %s', (filePath, expectedProblem) => {
    project.writeFile(filePath, '');

    expect(findTargetMembershipProblems(project.root)).toEqual([`${filePath} ${expectedProblem}`]);
  });

  test('reports a shared type that a target uses without building its file', () => {
    project.writeFile('ios/WantwaitWidget/SavingsWidget.swift', 'try ShareQueue.clearQueue()');

    expect(findTargetMembershipProblems(project.root)).toEqual([
      'Target WantwaitWidget uses ShareQueue but does not build ios/Shared/ShareQueue.swift',
    ]);
  });
});

describe('findEmbeddingProblems', () => {
  test('reports an extension that the app does not embed', () => {
    project.replaceInFile(PBXPROJ_PATH, /.*WantwaitWidget\.appex in Embed.*,\n/, '');

    expect(findEmbeddingProblems(project.root)).toEqual([
      'Target Wantwait does not embed WantwaitWidget',
    ]);
  });

  test('reports an extension that the app does not depend on', () => {
    project.replaceInFile(PBXPROJ_PATH, /target = .*WantwaitShare.*/, '');

    expect(findEmbeddingProblems(project.root)).toEqual([
      'Target Wantwait does not depend on WantwaitShare',
    ]);
  });

  test('reports a bundle identifier without the prefix of the app', () => {
    project.replaceInFile(PBXPROJ_PATH, 'app.wantwait.share', 'app.other.share');

    expect(findEmbeddingProblems(project.root)).toEqual([
      'Bundle identifier app.other.share is not prefixed with that of Wantwait',
    ]);
  });
});

describe('findAppGroupProblems', () => {
  test('reports entitlements with a different App Group', () => {
    const entitlementsPath = 'ios/WantwaitShare/WantwaitShare.entitlements';
    project.replaceInFile(entitlementsPath, 'group.app.wantwait', 'group.other');

    expect(findAppGroupProblems(project.root)).toEqual([
      `${entitlementsPath} does not contain App Group group.app.wantwait`,
    ]);
  });

  test('reports a second App Group in Swift', () => {
    project.writeFile('ios/Shared/Other.swift', 'let identifier = "group.other"');

    expect(findAppGroupProblems(project.root)).toEqual([
      'Expected one App Group in the Swift sources, found [group.app.wantwait, group.other]',
    ]);
  });
});

describe('findUsageDescriptionProblems', () => {
  test('reports a missing usage description', () => {
    project.replaceInFile('ios/Wantwait/Info.plist', 'NSMicrophoneUsageDescription', 'OtherKey');

    expect(findUsageDescriptionProblems(project.root)).toEqual([
      'ios/Wantwait/Info.plist has no NSMicrophoneUsageDescription',
    ]);
  });
});

describe('findFontProblems', () => {
  test('reports a listed font that is not bundled', () => {
    project.replaceInFile('ios/Wantwait/Info.plist', 'Ionicons.ttf', 'Feather.ttf');

    expect(findFontProblems(project.root)).toEqual([
      'ios/Wantwait/Info.plist lists Feather.ttf, which target Wantwait does not bundle',
    ]);
  });

  test('reports a bundled font that is not listed', () => {
    project.replaceInFile('ios/Wantwait/Info.plist', '<string>Inter-Bold.ttf</string>', '');

    expect(findFontProblems(project.root)).toEqual([
      'ios/Wantwait/Info.plist does not list Inter-Bold.ttf in UIAppFonts',
    ]);
  });

  test('reports a font that Swift uses and that is not listed', () => {
    project.writeFile(
      'ios/WantwaitWidget/SavingsWidget.swift',
      'Font.custom("Inter-Black", size: 12)',
    );

    expect(findFontProblems(project.root)).toEqual([
      'ios/WantwaitWidget/Info.plist does not list Inter-Black.ttf in UIAppFonts',
    ]);
  });
});

describe('findAssetProblems', () => {
  test('reports a missing image file', () => {
    const iconSetPath = 'ios/Wantwait/Images.xcassets/AppIcon.appiconset';
    project.removeFile(`${iconSetPath}/AppIcon-dark.png`);

    expect(findAssetProblems(project.root)).toEqual([
      `${iconSetPath} does not contain AppIcon-dark.png`,
    ]);
  });

  test('reports a color that Swift uses and that no catalog contains', () => {
    project.writeFile('ios/WantwaitWidget/SavingsWidget.swift', 'Color("Success")');

    expect(findAssetProblems(project.root)).toEqual([
      'Target WantwaitWidget uses asset Success but does not bundle it',
    ]);
  });

  test('reports an image that a storyboard uses and that no catalog contains', () => {
    project.removeFile('ios/Wantwait/Images.xcassets/BootSplashLogo.imageset');

    expect(findAssetProblems(project.root)).toEqual([
      'Target Wantwait uses asset BootSplashLogo but does not bundle it',
    ]);
  });
});
