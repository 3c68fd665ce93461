import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { iosChecks } from '.';
import { findAppGroupProblems } from './appGroup';
import { findAssetProblems } from './assetCatalogs';
import { findEmbeddingProblems } from './extensionEmbedding';
import { findFontProblems } from './fonts';
import { findProjectReferenceProblems } from './projectReferences';
import { findPropertyListProblems } from './propertyLists';
import { findSwiftSyntaxProblems } from './swiftSyntax';
import { findTargetMembershipProblems } from './targetMembership';
import { PBXPROJ_PATH } from './xcodeProject';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const COPIED_DIRECTORIES = [
  'ios',
  'assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
];

let projectRoot: string;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'wantwait-ios-'));
  for (const directory of COPIED_DIRECTORIES) {
    fs.cpSync(path.join(REPOSITORY_ROOT, directory), path.join(projectRoot, directory), {
      recursive: true,
      filter: sourcePath => !['Pods', 'build'].includes(path.basename(sourcePath)),
    });
  }
});

afterEach(() => fs.rmSync(projectRoot, { recursive: true }));

function writeFile(filePath: string, text: string) {
  fs.writeFileSync(path.join(projectRoot, filePath), text);
}

function replaceInFile(filePath: string, pattern: string | RegExp, replacement: string) {
  const text = fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
  writeFile(filePath, text.replace(pattern, replacement));
}

function removeFile(filePath: string) {
  fs.rmSync(path.join(projectRoot, filePath), { recursive: true });
}

test('finds no problem in the committed project', () => {
  expect(iosChecks.flatMap(check => check.findProblems(projectRoot))).toEqual([]);
});

describe('findSwiftSyntaxProblems', () => {
  test.each([
    ['an unexpected token', 'let count = = 1'],
    ['a missing token', 'func getCount( {}'],
  ])('reports %s with its line', (_, source) => {
    writeFile('ios/Shared/Invalid.swift', `import Foundation\n${source}\n`);

    expect(findSwiftSyntaxProblems(projectRoot)).toEqual([
      'ios/Shared/Invalid.swift:2: invalid Swift syntax',
    ]);
  });

  test('skips installed pods', () => {
    fs.mkdirSync(path.join(projectRoot, 'ios/Pods'));
    writeFile('ios/Pods/Invalid.swift', 'let count = = 1');

    expect(findSwiftSyntaxProblems(projectRoot)).toEqual([]);
  });
});

describe('findPropertyListProblems', () => {
  test.each([
    ['malformed XML', '</array>'],
    ['a value without a key', /<key>.*<\/key>/],
  ])('reports %s', (_, removedText) => {
    replaceInFile('ios/Wantwait/Wantwait.entitlements', removedText, '');

    expect(findPropertyListProblems(projectRoot)).toEqual([
      expect.stringContaining('ios/Wantwait/Wantwait.entitlements:'),
    ]);
  });
});

describe('findProjectReferenceProblems', () => {
  test('reports invalid project syntax', () => {
    replaceInFile(PBXPROJ_PATH, 'objects = {', 'objects = (');

    expect(findProjectReferenceProblems(projectRoot)).toEqual([
      expect.stringContaining(`${PBXPROJ_PATH}: Error`),
    ]);
  });

  test('reports a dangling object id', () => {
    const danglingId = 'F'.repeat(24);
    replaceInFile(PBXPROJ_PATH, /fileRef = \w+/, `fileRef = ${danglingId}`);

    expect(findProjectReferenceProblems(projectRoot)).toEqual([
      `${PBXPROJ_PATH}: object ${danglingId} is not defined`,
    ]);
  });

  test('reports a referenced file that does not exist', () => {
    removeFile('assets/fonts/Inter-Bold.ttf');

    expect(findProjectReferenceProblems(projectRoot)).toEqual([
      'assets/fonts/Inter-Bold.ttf is referenced by the Xcode project but does not exist',
    ]);
  });

  test('reports a build setting that names a missing file', () => {
    replaceInFile(PBXPROJ_PATH, 'WantwaitShare/Info.plist', 'Share/Info.plist');

    expect(findProjectReferenceProblems(projectRoot)).toEqual([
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
    writeFile(filePath, '');

    expect(findTargetMembershipProblems(projectRoot)).toEqual([`${filePath} ${expectedProblem}`]);
  });

  test('reports a shared type that a target uses without building its file', () => {
    writeFile('ios/WantwaitWidget/SavingsWidget.swift', 'try ShareQueue.clearQueue()');

    expect(findTargetMembershipProblems(projectRoot)).toEqual([
      'Target WantwaitWidget uses ShareQueue but does not build ios/Shared/ShareQueue.swift',
    ]);
  });
});

describe('findEmbeddingProblems', () => {
  test('reports an extension that the app does not embed', () => {
    replaceInFile(PBXPROJ_PATH, /.*WantwaitWidget\.appex in Embed.*,\n/, '');

    expect(findEmbeddingProblems(projectRoot)).toEqual([
      'Target Wantwait does not embed WantwaitWidget',
    ]);
  });

  test('reports an extension that the app does not depend on', () => {
    replaceInFile(PBXPROJ_PATH, /target = .*WantwaitShare.*/, '');

    expect(findEmbeddingProblems(projectRoot)).toEqual([
      'Target Wantwait does not depend on WantwaitShare',
    ]);
  });

  test('reports a bundle identifier without the prefix of the app', () => {
    replaceInFile(PBXPROJ_PATH, 'app.wantwait.share', 'app.other.share');

    expect(findEmbeddingProblems(projectRoot)).toEqual([
      'Bundle identifier app.other.share is not prefixed with that of Wantwait',
    ]);
  });
});

describe('findAppGroupProblems', () => {
  test('reports entitlements with a different App Group', () => {
    const entitlementsPath = 'ios/WantwaitShare/WantwaitShare.entitlements';
    replaceInFile(entitlementsPath, 'group.app.wantwait', 'group.other');

    expect(findAppGroupProblems(projectRoot)).toEqual([
      `${entitlementsPath} does not contain App Group group.app.wantwait`,
    ]);
  });

  test('reports a second App Group in Swift', () => {
    writeFile('ios/Shared/Other.swift', 'let identifier = "group.other"');

    expect(findAppGroupProblems(projectRoot)).toEqual([
      'Expected one App Group in the Swift sources, found [group.app.wantwait, group.other]',
    ]);
  });
});

describe('findFontProblems', () => {
  test('reports a listed font that is not bundled', () => {
    replaceInFile('ios/Wantwait/Info.plist', 'Ionicons.ttf', 'Feather.ttf');

    expect(findFontProblems(projectRoot)).toEqual([
      'ios/Wantwait/Info.plist lists Feather.ttf, which target Wantwait does not bundle',
    ]);
  });

  test('reports a bundled font that is not listed', () => {
    replaceInFile('ios/Wantwait/Info.plist', '<string>Inter-Bold.ttf</string>', '');

    expect(findFontProblems(projectRoot)).toEqual([
      'ios/Wantwait/Info.plist does not list Inter-Bold.ttf in UIAppFonts',
    ]);
  });

  test('reports a font that Swift uses and that is not listed', () => {
    writeFile('ios/WantwaitWidget/SavingsWidget.swift', 'Font.custom("Inter-Black", size: 12)');

    expect(findFontProblems(projectRoot)).toEqual([
      'ios/WantwaitWidget/Info.plist does not list Inter-Black.ttf in UIAppFonts',
    ]);
  });
});

describe('findAssetProblems', () => {
  test('reports a missing image file', () => {
    const iconSetPath = 'ios/Wantwait/Images.xcassets/AppIcon.appiconset';
    removeFile(`${iconSetPath}/AppIcon-dark.png`);

    expect(findAssetProblems(projectRoot)).toEqual([
      `${iconSetPath} does not contain AppIcon-dark.png`,
    ]);
  });

  test('reports a color that Swift uses and that no catalog contains', () => {
    writeFile('ios/WantwaitWidget/SavingsWidget.swift', 'Color("Success")');

    expect(findAssetProblems(projectRoot)).toEqual([
      'Target WantwaitWidget uses asset Success but does not bundle it',
    ]);
  });

  test('reports an image that a storyboard uses and that no catalog contains', () => {
    removeFile('ios/Wantwait/Images.xcassets/BootSplashLogo.imageset');

    expect(findAssetProblems(projectRoot)).toEqual([
      'Target Wantwait uses asset BootSplashLogo but does not bundle it',
    ]);
  });
});
