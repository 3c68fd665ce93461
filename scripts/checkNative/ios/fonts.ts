import path from 'node:path';

import { findMatches, hasProjectFile } from './iosFiles';
import { readStringArray } from './propertyLists';
import { readXcodeProject, type XcodeTarget } from './xcodeProject';

/** CocoaPods copies the fonts of this directory into the app, but not into its extensions. */
const POD_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/ionicons/fonts';
/** A font's file name is its PostScript name. */
const POSTSCRIPT_NAME_PATTERN = /(?<=")Inter-\w+(?=")/g;

export function findFontProblems(projectRoot: string): string[] {
  return readXcodeProject(projectRoot).targets.flatMap(target =>
    target.infoPlistPaths.flatMap(plistPath => compareFontLists(projectRoot, target, plistPath)),
  );
}

function compareFontLists(projectRoot: string, target: XcodeTarget, plistPath: string): string[] {
  const listedFonts = readStringArray(projectRoot, plistPath, 'UIAppFonts');
  const bundledFonts = target.resourcePaths
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath));
  const usedFonts = findMatches(projectRoot, target.sourcePaths, POSTSCRIPT_NAME_PATTERN).map(
    postScriptName => `${postScriptName}.ttf`,
  );
  const isPodFont = (font: string): boolean =>
    !target.isExtension && hasProjectFile(projectRoot, `${POD_FONT_DIRECTORY}/${font}`);

  return [
    ...listedFonts
      .filter(font => !bundledFonts.includes(font) && !isPodFont(font))
      .map(font => `${plistPath} lists ${font}, which target ${target.name} does not bundle`),
    ...[...new Set([...bundledFonts, ...usedFonts])]
      .filter(font => !listedFonts.includes(font))
      .map(font => `${plistPath} does not list ${font} in UIAppFonts`),
  ];
}
