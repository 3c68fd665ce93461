import plist, { type PlistObject } from 'plist';

import { readProjectFile } from '../projectFiles';
import { validateXmlFile } from '../validateXmlFile';
import { hasProjectFile, listIosFiles } from './iosFiles';

const PROPERTY_LIST_EXTENSIONS = ['.plist', '.entitlements', '.xcprivacy'];
const XML_EXTENSIONS = [...PROPERTY_LIST_EXTENSIONS, '.storyboard', '.xcscheme'];

export function findPropertyListProblems(projectRoot: string): string[] {
  return listIosFiles(projectRoot, XML_EXTENSIONS).flatMap(filePath => {
    const syntaxError = validateXmlFile(projectRoot, filePath);
    if (syntaxError !== null) {
      return [syntaxError];
    }
    if (PROPERTY_LIST_EXTENSIONS.some(extension => filePath.endsWith(extension))) {
      try {
        readPropertyList(projectRoot, filePath);
      } catch (error) {
        return [`${filePath}: ${String(error)}`];
      }
    }
    return [];
  });
}

export function readPropertyList(projectRoot: string, filePath: string): PlistObject {
  return plist.parse(readProjectFile(projectRoot, filePath)) as PlistObject;
}

/** Returns an empty array when the file or its top-level `key` is missing. */
export function readStringArray(projectRoot: string, filePath: string, key: string): string[] {
  if (!hasProjectFile(projectRoot, filePath)) {
    return [];
  }
  const value = readPropertyList(projectRoot, filePath)[key];
  return Array.isArray(value) ? value.map(String) : [];
}
