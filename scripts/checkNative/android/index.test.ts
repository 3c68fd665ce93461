import { androidChecks } from '.';
import { ProjectCopy } from '../projectCopy.testSupport';
import { KOTLIN_DIRECTORY, MANIFEST_PATH, RESOURCE_DIRECTORY } from './androidPaths';

const ACTIVITY_PATH = `${KOTLIN_DIRECTORY}/app/wantwait/MainActivity.kt`;

let project: ProjectCopy;

beforeEach(() => {
  project = new ProjectCopy();
});

afterEach(() => project.removeDirectory());

function findProblems() {
  return androidChecks.flatMap(check => check.findProblems(project.root));
}

test('finds no problem in the committed project', () => {
  expect(findProblems()).toEqual([]);
});

test('reports malformed XML with its line', () => {
  project.writeFile(`${RESOURCE_DIRECTORY}/xml/invalid.xml`, '<paths>\n</path>');

  expect(findProblems()).toEqual([expect.stringContaining('xml/invalid.xml:2:')]);
});

test('reports a manifest class that does not exist', () => {
  project.replaceInFile(MANIFEST_PATH, '.share.ShareReceiverActivity', '.ShareReceiverActivity');

  expect(findProblems()).toEqual([
    expect.stringContaining('class app.wantwait.ShareReceiverActivity'),
  ]);
});

test('reports a missing resource that XML references', () => {
  project.replaceInFile(MANIFEST_PATH, '@xml/backup_rules', '@xml/missing');

  expect(findProblems()).toEqual([expect.stringContaining('resource xml/missing')]);
});

test('reports a missing resource that Kotlin references', () => {
  project.replaceInFile(ACTIVITY_PATH, 'R.style.BootTheme', 'R.layout.BootTheme');

  expect(findProblems()).toEqual([expect.stringContaining('resource layout/BootTheme')]);
});

test('reports a resource that is defined only for dark mode', () => {
  project.replaceInFile(`${RESOURCE_DIRECTORY}/values/colors.xml`, /<color name="border">.*/, '');

  expect(findProblems()).toEqual([expect.stringContaining('resource color/border')]);
});

test('reports a Kotlin package that differs from its directory', () => {
  project.writeFile(`${KOTLIN_DIRECTORY}/app/wantwait/share/Moved.kt`, 'package app.wantwait\n');

  expect(findProblems()).toEqual([
    expect.stringContaining('expected package app.wantwait.share, found app.wantwait'),
  ]);
});

test('reports a library permission that the manifest neither declares nor removes', () => {
  project.replaceInFile(MANIFEST_PATH, /<uses-permission[^>]*ACCESS_WIFI_STATE[^>]*>/, '');

  expect(findProblems()).toEqual([
    expect.stringContaining('ACCESS_WIFI_STATE of @react-native-community/netinfo'),
  ]);
});
